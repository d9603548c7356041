import type { MenuRowProps } from '../../components/buttons/MenuRow';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import type { Quote } from '../../domain/entities/quote';
import { useAppDispatch } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { describeEquipment } from '../../i18n/documentText';
import { editQuote } from '../../store/thunks/quoteThunks';
import { TaxSheet } from '../documents/TaxSheet';
import { DiscountSheet } from './DiscountSheet';
import { JobDetailsSheet } from './JobDetailsSheet';

/** The rows that open discount, tax and job details. A row has a subtitle only while in use. */
export function useQuoteExtras(quote: Quote): MenuRowProps[] {
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const { discount, jobDetails } = quote;
  const saveTax = (taxPct: number): Promise<void> =>
    dispatch(editQuote(quote.id, current => ({ ...current, taxPct })));
  const jobSummary = [
    jobDetails?.address,
    describeEquipment(jobDetails),
    jobDetails?.customerNotes && t('job.notes'),
  ];
  return [
    {
      icon: 'sale-outline',
      title: t('discount.title'),
      subtitle: discount?.label,
      onPress: () => openSheet(<DiscountSheet quote={quote} />),
    },
    {
      icon: 'percent-outline',
      title: t('documents.salesTax'),
      subtitle: quote.taxPct > 0 ? `${quote.taxPct}%` : undefined,
      onPress: () => openSheet(<TaxSheet taxPct={quote.taxPct} onSave={saveTax} />),
    },
    {
      icon: 'clipboard-text-outline',
      title: t('job.title'),
      subtitle: jobSummary.filter(Boolean).join('\n'),
      onPress: () => openSheet(<JobDetailsSheet quote={quote} />),
    },
  ];
}
