import type { ReactElement } from 'react';
import { ActionButton } from '../../components/buttons/ActionButton';
import { HelpButton } from '../../components/buttons/HelpButton';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { RecordList } from '../../components/lists/RecordList';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { StateMessage } from '../../components/StateMessage';
import { showToast } from '../../components/toasts/showToast';
import type { FlaggedTask } from '../../domain/margins/taskMargins';
import { formatCompactMoney, formatMoney } from '../../domain/money';
import { calculateComputedPriceCents } from '../../domain/pricing';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { selectShopRates } from '../../store/selectors/shopSelectors';
import { selectTaskMarginReport } from '../../store/selectors/taskSelectors';
import { resetTaskPrices, updateTask } from '../../store/thunks/taskThunks';
import { MarginWarningBadge } from './MarginWarningBadge';

function FlaggedTaskRow({ flaggedTask }: { flaggedTask: FlaggedTask }): ReactElement {
  const { id, name, priceCents, profitCents, marginPct, warning } = flaggedTask;
  const computedPriceCents = calculateComputedPriceCents(
    flaggedTask,
    useAppSelector(selectShopRates),
  );
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const priceReset = useAction(async () => {
    await dispatch(resetTaskPrices([id]));
    showToast(t('margins.priceReset'), {
      onUndo: () => dispatch(updateTask(id, { overridePriceCents: priceCents })),
    });
  });
  return (
    <>
      <ListRow
        title={name}
        subtitle={
          profitCents < 0
            ? t('margins.loses', { amount: formatMoney(-profitCents) })
            : t('margins.keeps', { pct: marginPct ?? 0 })
        }
        amount={formatCompactMoney(priceCents)}
        badges={<MarginWarningBadge warning={warning} />}
        onPress={() => navigation.navigate('TaskEdit', { taskId: id })}
        testID="flagged-task"
      />
      <ActionButton
        variant="text"
        icon="restore"
        title={t('margins.resetTo', { amount: formatCompactMoney(computedPriceCents) })}
        onPress={priceReset.run}
      />
    </>
  );
}

/** "Price check": the edited prices that are below cost or below the profit goal. */
export function TaskMarginReport(): ReactElement {
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const { profitPct } = useAppSelector(selectShopRates);
  const { flaggedTasks, unknownCostCount } = useAppSelector(selectTaskMarginReport);

  function confirmResetAll(): void {
    openSheet(
      <ConfirmSheet
        title={t('margins.resetAllTitle', { count: flaggedTasks.length })}
        message={t('margins.resetAllMessage')}
        confirmTitle={t('margins.resetAll')}
        onConfirm={() => dispatch(resetTaskPrices(flaggedTasks.map(task => task.id)))}
      />,
    );
  }

  return (
    <Screen
      scrolls={false}
      header={{
        title: t('margins.priceCheck'),
        subtitle: t('margins.goal', { pct: profitPct }),
        action: <HelpButton topic="priceCheck" />,
      }}
      footer={
        flaggedTasks.length > 0 && (
          <ActionButton title={t('margins.resetAll')} onPress={confirmResetAll} />
        )
      }
    >
      <RecordList
        data={flaggedTasks}
        renderItem={({ item }) => <FlaggedTaskRow flaggedTask={item} />}
        header={
          unknownCostCount > 0 && (
            <Notice message={t('margins.uncheckedPrices', { count: unknownCostCount })} />
          )
        }
        emptyState={
          <StateMessage
            icon="check-circle-outline"
            title={t('margins.noneFlagged')}
            message={t('margins.noneFlaggedHint')}
          />
        }
      />
    </Screen>
  );
}
