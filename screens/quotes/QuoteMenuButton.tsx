import type { ReactElement } from 'react';
import { ConfirmSheet, DeleteSheet } from '../../components/sheets/ConfirmSheet';
import { MenuButton, type MenuItem } from '../../components/sheets/MenuSheet';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { showToast } from '../../components/toasts/showToast';
import { isQuoteAccepted, type Quote } from '../../domain/entities/quote';
import { formatCompactMoney } from '../../domain/money';
import { markQuoteDeclined } from '../../domain/quotes/quoteStatus';
import { getOfferedTierNames } from '../../domain/quotes/tierPricing';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useNewId } from '../../hooks/useNewId';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { selectSettings } from '../../store/selectors/shopSelectors';
import { invoiceDiagnosticFee } from '../../store/thunks/acceptanceThunks';
import { deleteDraftQuote, duplicateQuote } from '../../store/thunks/quoteThunks';
import { saveQuoteAsTemplate } from '../../store/thunks/templateThunks';
import { useSendPdf } from '../documents/useSendPdf';
import { BreakEvenSheet } from './BreakEvenSheet';
import { TemplateNameSheet } from './TemplateNameSheet';
import { useQuoteEdit } from './useQuoteEdit';
import { useQuoteExtras } from './useQuoteExtras';

/** Opens everything that a common job does not need, so that the builder stays short. */
export function QuoteMenuButton({ quote }: { quote: Quote }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const applyEdit = useQuoteEdit(quote.id);
  const extras = useQuoteExtras(quote);
  const sendPdf = useSendPdf('quote', quote.id);
  const newQuoteId = useNewId();
  const { generateId } = useServices().adapters;
  const settings = useAppSelector(selectSettings);
  const isEditable = !isQuoteAccepted(quote);
  const hasLines = getOfferedTierNames(quote).length > 0;

  const duplication = useAction(async () => {
    await dispatch(duplicateQuote(quote.id, newQuoteId));
    navigation.replace('Quote', { quoteId: newQuoteId });
    showToast(t('quotes.duplicated', { number: quote.number }));
  });

  function promptTemplateName(): void {
    const templateId = generateId();
    const saveTemplate = async (name: string): Promise<void> => {
      await dispatch(saveQuoteAsTemplate(quote.id, templateId, name));
      showToast(t('templates.saved'));
    };
    openSheet(
      <TemplateNameSheet title={t('templates.save')} initialName="" onSave={saveTemplate} />,
    );
  }

  function confirmFeeOnlyInvoice(): void {
    const amount = formatCompactMoney(quote.diagnosticFeeCents ?? settings.diagnosticFeeCents);
    const invoiceFee = async (): Promise<void> => {
      const invoiceId = await dispatch(invoiceDiagnosticFee(quote.id, newQuoteId));
      navigation.replace('Invoice', { invoiceId });
    };
    openSheet(
      <ConfirmSheet
        title={t('quotes.noRepair')}
        message={t('quotes.noRepairMessage', { amount })}
        confirmTitle={t('quotes.makeInvoice')}
        onConfirm={invoiceFee}
      />,
    );
  }

  function confirmDelete(): void {
    openSheet(
      <DeleteSheet
        title={t('quotes.deleteTitle', { number: quote.number })}
        message={t('common.cannotUndo')}
        onConfirm={() => dispatch(deleteDraftQuote(quote.id)).then(() => navigation.goBack())}
      />,
    );
  }

  const items: MenuItem[] = [
    ...(isEditable ? extras : []),
    isEditable &&
      hasLines && {
        icon: 'lock-outline',
        title: t('margins.breakEvenTitle'),
        onPress: () => openSheet(<BreakEvenSheet quote={quote} />),
      },
    hasLines && { icon: 'file-pdf-box', title: t('pdf.send'), onPress: sendPdf },
    isEditable && {
      icon: 'cash-fast',
      title: t('quotes.noRepair'),
      subtitle: t('quotes.noRepairHint'),
      onPress: confirmFeeOnlyInvoice,
    },
    hasLines && {
      icon: 'bookmark-plus-outline',
      title: t('templates.save'),
      onPress: promptTemplateName,
    },
    { icon: 'content-duplicate', title: t('quotes.duplicate'), onPress: duplication.run },
    {
      icon: 'account-outline',
      title: t('customers.view'),
      onPress: () => navigation.navigate('CustomerDetail', { customerId: quote.customerId }),
    },
    isEditable &&
      quote.status !== 'declined' && {
        icon: 'close-circle-outline',
        title: t('quotes.decline'),
        onPress: () => applyEdit(markQuoteDeclined),
      },
    quote.status === 'draft' && {
      icon: 'trash-can-outline',
      title: t('quotes.deleteDraft'),
      isDestructive: true,
      onPress: confirmDelete,
    },
  ];
  return <MenuButton title={quote.number} items={items} />;
}
