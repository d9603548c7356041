import { type ReactElement, useCallback, useState } from 'react';
import { SearchField } from '../../components/forms/SearchField';
import { Notice } from '../../components/Notice';
import { MenuButton, type MenuItem } from '../../components/sheets/MenuSheet';
import type { Task } from '../../domain/entities/task';
import { formatMoney } from '../../domain/money';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector, useFocusedSelector } from '../../hooks/useAppStore';
import { useWriteAccess } from '../../hooks/useWriteAccess';
import { t } from '../../i18n';
import { selectShopRates } from '../../store/selectors/shopSelectors';
import { selectTaskMarginReport } from '../../store/selectors/taskSelectors';
import { usePriceBookExport } from '../files/usePriceBookExport';
import { TabScreen } from '../home/TabScreen';
import { PriceBookRow } from './PriceBookRow';
import { TaskList } from './TaskList';

export function PriceBookScreen(): ReactElement {
  const navigation = useAppNavigation();
  const runWithWriteAccess = useWriteAccess();
  const priceBookExport = usePriceBookExport();
  const rates = useAppSelector(selectShopRates);
  const flaggedCount = useFocusedSelector(selectTaskMarginReport).flaggedTasks.length;
  const [query, setQuery] = useState('');
  const renderTask = useCallback(
    (task: Task) => <PriceBookRow task={task} rates={rates} />,
    [rates],
  );
  const openPriceCheck = (): void => navigation.navigate('TaskMarginReport');

  const menuItems: MenuItem[] = [
    { icon: 'scale-balance', title: t('margins.priceCheck'), onPress: openPriceCheck },
    {
      icon: 'file-import-outline',
      title: t('csvImport.title'),
      onPress: () => navigation.navigate('CsvImport'),
    },
    { icon: 'file-export-outline', title: t('files.exportCsv'), onPress: priceBookExport.run },
    {
      icon: 'calculator-variant-outline',
      title: t('wizard.title'),
      onPress: () => navigation.navigate('RateWizard'),
    },
  ];
  const listHeader = (
    <>
      <SearchField
        label={t('priceBook.search')}
        query={query}
        onChange={setQuery}
        testID="task-search"
      />
      {flaggedCount > 0 && !query && (
        <Notice
          tone="warning"
          message={t('margins.flaggedNotice', { count: flaggedCount })}
          onPress={openPriceCheck}
        />
      )}
    </>
  );
  return (
    <TabScreen
      tabName="PriceBook"
      subtitle={t('priceBook.rateSummary', { rate: formatMoney(rates.hourlyRateCents) })}
      headerAction={<MenuButton title={t('tabs.PriceBook')} items={menuItems} />}
      mainButton={{
        title: t('priceBook.addTask'),
        icon: 'plus',
        onPress: () => runWithWriteAccess(() => navigation.navigate('TaskEdit')),
        testID: 'add-task',
      }}
    >
      <TaskList query={query} header={listHeader} renderTask={renderTask} />
    </TabScreen>
  );
}
