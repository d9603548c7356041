import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
import { GroupHeader } from '../../components/lists/ListRow';
import { RecordList } from '../../components/lists/RecordList';
import { NoMatchesMessage, StateMessage } from '../../components/StateMessage';
import type { Task } from '../../domain/entities/task';
import { searchTasks } from '../../domain/priceBook/taskSearch';
import { useFocusedSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { selectSortedTasks, selectTaskGroups } from '../../store/selectors/taskSelectors';

interface GroupHeaderItem {
  id: string;
  title: string;
  count: number;
}

/** A task in the "Recently used" group, which needs another key than in its own category. */
interface RecentTaskItem {
  id: string;
  recentTask: Task;
}

type TaskListItem = Task | GroupHeaderItem | RecentTaskItem;

const NO_TASKS: Task[] = [];

interface TaskListProps {
  query: string;
  /** Listed first, as a group of their own or at the top of the search results. */
  recentTasks?: Task[];
  header?: ReactNode;
  renderTask: (task: Task) => ReactElement;
}

function buildGroupItems(id: string, title: string, items: TaskListItem[]): TaskListItem[] {
  return items.length > 0 ? [{ id, title, count: items.length }, ...items] : [];
}

function getItemType(item: TaskListItem): string {
  return 'count' in item ? 'header' : 'task';
}

/** The price book grouped by category, or ranked search results when there is a query. */
export function TaskList({
  query,
  recentTasks = NO_TASKS,
  header,
  renderTask,
}: TaskListProps): ReactElement {
  const tasks = useFocusedSelector(selectSortedTasks);
  const groups = useFocusedSelector(selectTaskGroups);
  const items = useMemo(() => {
    if (query.trim()) {
      return searchTasks([...new Set([...recentTasks, ...tasks])], query);
    }
    const recentItems = recentTasks.map(recentTask => ({
      id: `recent/${recentTask.id}`,
      recentTask,
    }));
    return [
      ...buildGroupItems('recent', t('priceBook.recent'), recentItems),
      ...groups.flatMap(group =>
        buildGroupItems(`category/${group.category}`, group.category, group.tasks),
      ),
    ];
  }, [tasks, groups, recentTasks, query]);
  const renderItem = useCallback<ListRenderItem<TaskListItem>>(
    ({ item }) => {
      if ('count' in item) {
        return <GroupHeader title={item.title} count={item.count} />;
      }
      return renderTask('recentTask' in item ? item.recentTask : item);
    },
    [renderTask],
  );
  const emptyState =
    tasks.length > 0 ? (
      <NoMatchesMessage />
    ) : (
      <StateMessage icon="book-open-variant-outline" title={t('priceBook.empty')} />
    );
  return (
    <RecordList
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      header={header}
      scrollResetKey={query}
      emptyState={emptyState}
    />
  );
}
