import { type ReactElement, useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Panes } from '../../components/layout/Stacks';
import { StateMessage } from '../../components/StateMessage';
import { getLocalDate } from '../../domain/dates';
import { useFocusedSelector } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { t } from '../../i18n';
import { selectInvoices } from '../../store/selectors/invoiceSelectors';
import { selectSalesReport } from '../../store/selectors/reportSelectors';
import { HoursPaceCard } from './HoursPaceCard';
import { MonthCard } from './MonthCard';
import { SalesChart } from './SalesChart';

/** "How am I doing?" It reads summaries only. */
export function SalesReport(): ReactElement {
  const today = getLocalDate(useCurrentTime());
  const hasSales = useFocusedSelector(state =>
    selectInvoices(state).some(invoice => !invoice.isVoid),
  );
  const { monthlySales, pace } = useFocusedSelector(state => selectSalesReport(state, today));
  const [monthIndex, setMonthIndex] = useState(monthlySales.length - 1);
  const salesPane = (
    <>
      <SalesChart monthlySales={monthlySales} selectedIndex={monthIndex} onSelect={setMonthIndex} />
      <MonthCard sales={monthlySales[monthIndex]} />
    </>
  );
  return (
    <Screen isWide header={{ title: t('reports.title') }}>
      {hasSales ? (
        <Panes first={salesPane} second={pace && <HoursPaceCard pace={pace} />} />
      ) : (
        <StateMessage
          icon="chart-bar"
          title={t('reports.empty')}
          message={t('reports.emptyHint')}
        />
      )}
    </Screen>
  );
}
