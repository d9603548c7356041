import { indexById } from '../../domain/collections';
import type { Task } from '../../domain/entities/task';
import { buildTaskMarginReport } from '../../domain/margins/taskMargins';
import { groupTasksByCategory, sortTasks } from '../../domain/priceBook/taskSearch';
import type { RootState } from '../createStore';
import { createAppSelector } from './createAppSelector';
import { selectShopRates } from './shopSelectors';

const selectTasks = (state: RootState): readonly Task[] => state.summaries.task;

export const selectTasksById = createAppSelector([selectTasks], tasks => indexById(tasks));

export const selectSortedTasks = createAppSelector([selectTasks], sortTasks);

export const selectTaskGroups = createAppSelector([selectSortedTasks], groupTasksByCategory);

export const selectRecentTasks = createAppSelector(
  [selectTasksById, state => state.app.deviceState.recentTaskIds],
  (tasksById, recentTaskIds) => recentTaskIds.flatMap(id => tasksById.get(id) ?? []),
);

export const selectTaskMarginReport = createAppSelector(
  [selectTasks, selectShopRates],
  buildTaskMarginReport,
);
