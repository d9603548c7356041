import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ActionButton } from '../../components/buttons/ActionButton';
import { SearchField } from '../../components/forms/SearchField';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import type { TierName } from '../../domain/entities/documentParts';
import type { Task } from '../../domain/entities/task';
import { formatCompactMoney } from '../../domain/money';
import { calculateTaskPriceCents } from '../../domain/pricing';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { selectShopRates } from '../../store/selectors/shopSelectors';
import { selectRecentTasks } from '../../store/selectors/taskSelectors';
import { addTasksToTier, type TaskSelection } from '../../store/thunks/quoteThunks';
import { TaskList } from './TaskList';

/** Picks several tasks for one tier of a quote. */
export function TaskPickerScreen({
  route,
}: StaticScreenProps<{ quoteId: string; tierName: TierName }>): ReactElement {
  const { quoteId, tierName } = route.params;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { generateId } = useServices().adapters;
  const rates = useAppSelector(selectShopRates);
  const recentTasks = useAppSelector(selectRecentTasks);
  const [query, setQuery] = useState('');
  const [selections, setSelections] = useState<TaskSelection[]>([]);

  const addition = useAction(async () => {
    await dispatch(addTasksToTier(quoteId, tierName, selections));
    navigation.popTo('Quote', { quoteId });
  });

  function renderTask(task: Task): ReactElement {
    const otherSelections = selections.filter(({ taskId }) => taskId !== task.id);
    const isSelected = otherSelections.length < selections.length;
    return (
      <ListRow
        role="checkbox"
        aria-checked={isSelected}
        leading={
          <Icon name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'} size={28} />
        }
        title={task.name}
        subtitle={query ? task.category : undefined}
        amount={formatCompactMoney(calculateTaskPriceCents(task, rates))}
        onPress={() =>
          setSelections(
            isSelected
              ? otherSelections
              : [...selections, { taskId: task.id, lineId: generateId() }],
          )
        }
        testID="task-option"
      />
    );
  }

  return (
    <Screen
      scrolls={false}
      header={{ title: t('quotes.addToTier', { tier: t(`tiers.${tierName}`) }) }}
      toolbar={
        <SearchField
          label={t('priceBook.search')}
          query={query}
          onChange={setQuery}
          testID="picker-search"
        />
      }
      footer={
        <ActionButton
          title={t('quotes.addSelected', { count: selections.length })}
          isDisabled={selections.length === 0}
          onPress={addition.run}
          testID="add-selected"
        />
      }
    >
      <TaskList query={query} recentTasks={recentTasks} renderTask={renderTask} />
    </Screen>
  );
}
