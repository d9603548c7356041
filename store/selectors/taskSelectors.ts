import { indexById } from '../../domain/collections';
import type { Task } from '../../domain/entities/task';
import { buildTaskMarginReport } from '../../domain/margins/taskMargins';
import { groupTasksByCategory } from '../../domain/priceBook/taskGroups';
import type { RootState } from '../createStore';
import { createAppSelector } from './createAppSelector';
import { selectShopRates } from './shopSelectors';

const selectTasks = (state: RootState): readonly Task[] => state.summaries.task;

export const selectTasksById = createAppSelector([selectTasks], tasks => indexById(tasks));

export const selectTaskGroups = createAppSelector([selectTasks], groupTasksByCategory);

export const selectSortedTasks = createAppSelector([selectTaskGroups], groups =>
  groups.flatMap(group => group.tasks),
);

export const selectRecentTasks = createAppSelector(
  [selectTasksById, state => state.app.deviceState.recentTaskIds],
  (tasksById, recentTaskIds) => recentTaskIds.flatMap(id => tasksById.get(id) ?? []),
);

export const selectTaskMarginReport = createAppSelector(
  [selectTasks, selectShopRates],
  buildTaskMarginReport,
);
