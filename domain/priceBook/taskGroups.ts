import { groupByKey, sortByKey } from '../collections';
import type { Task } from '../entities/task';

export interface TaskGroup {
  category: string;
  tasks: Task[];
}

/** Orders the groups by category and their tasks by name, ignoring letter case. */
export function groupTasksByCategory(tasks: readonly Task[]): TaskGroup[] {
  const groups = [...groupByKey(tasks, task => task.category.toLowerCase())];
  return sortByKey(groups, ([categoryKey]) => categoryKey).map(([, groupTasks]) => ({
    category: groupTasks[0].category,
    tasks: sortByKey(groupTasks, task => task.name.toLowerCase()),
  }));
}
