import { type ReactElement, useMemo, useState } from 'react';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/buttons/ActionButton';
import { ChipGroup } from '../../components/buttons/ChipGroup';
import { HelpButton } from '../../components/buttons/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { ProgressStatus } from '../../components/ProgressBar';
import { StatisticsStrip } from '../../components/StatisticsStrip';
import {
  EXPORT_PERIODS,
  type ExportPeriod,
  getPeriodDatePrefix,
} from '../../domain/accounting/periods';
import { formatNumber } from '../../domain/money';
import { useAppSelector } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useProgressAction } from '../../hooks/useProgressAction';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { filterPeriodRecords, shareAccountingFiles } from '../../services/accountingExport';
import { selectInvoices, selectPayments } from '../../store/selectors/invoiceSelectors';

export function AccountingExportScreen(): ReactElement {
  const services = useServices();
  const [period, setPeriod] = useState<ExportPeriod>('lastMonth');
  const [unreadableCount, setUnreadableCount] = useState(0);
  const datePrefix = getPeriodDatePrefix(period, useCurrentTime());
  const allInvoices = useAppSelector(selectInvoices);
  const allPayments = useAppSelector(selectPayments);
  const { invoices, payments } = useMemo(
    () => filterPeriodRecords(allInvoices, allPayments, datePrefix),
    [allInvoices, allPayments, datePrefix],
  );
  const hasCustomers = useAppSelector(state => state.summaries.customer.length > 0);
  const hasContent =
    invoices.length + payments.length > 0 || (period === 'everything' && hasCustomers);
  const fileExport = useProgressAction(async onProgress => {
    setUnreadableCount((await shareAccountingFiles(services, period, onProgress)).unreadableCount);
  });

  const footer = (
    <>
      <ProgressStatus label={t('accounting.exporting')} action={fileExport} />
      <ActionButton
        icon="share-variant-outline"
        title={t('accounting.export')}
        isDisabled={!hasContent}
        isBusy={fileExport.isRunning}
        onPress={fileExport.run}
      />
    </>
  );
  return (
    <Screen
      header={{ title: t('accounting.title'), action: <HelpButton topic="accounting" /> }}
      footer={footer}
    >
      {unreadableCount > 0 && (
        <Notice tone="warning" message={t('files.leftOut', { count: unreadableCount })} />
      )}
      <ChipGroup
        label={t('accounting.period')}
        values={EXPORT_PERIODS}
        selectedValue={period}
        getTitle={value => t(`accounting.periods.${value}`)}
        onSelect={setPeriod}
      />
      <StatisticsStrip
        statistics={[
          {
            icon: 'receipt-text-outline',
            label: t('files.counts.invoice'),
            value: formatNumber(invoices.length),
          },
          {
            icon: 'cash-check',
            label: t('files.counts.payment'),
            value: formatNumber(payments.length),
          },
        ]}
      />
      <AppText variant="secondary">
        {t(hasContent ? 'accounting.intro' : 'accounting.emptyPeriod')}
      </AppText>
    </Screen>
  );
}
