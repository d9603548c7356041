import { defineStarterTasks } from './defineStarterTasks';

export const CONDENSATE_TASKS = defineStarterTasks('Condensate', [
  [601, 'Clear condensate drain line', 0.75, 5],
  [602, 'Clean and treat drain pan', 0.5, 9],
  [603, 'Replace condensate pump', 1, 62],
  [604, 'Clean condensate pump', 0.5, 3],
  [605, 'Replace condensate pump tubing', 0.5, 12],
  [606, 'Install drain float switch', 0.5, 22],
  [607, 'Install wet switch', 0.75, 42],
  [608, 'Install cleanout trap', 0.75, 26],
  [609, 'Replace condensate drain line, up to 20 ft', 1.5, 28],
  [610, 'Replace primary drain pan', 3, 85],
  [611, 'Replace overflow drain pan', 2, 60],
  [612, 'Install condensate neutralizer', 0.75, 55],
  [613, 'Clean furnace condensate trap', 0.5, 0],
  [614, 'Install drain line heat tape', 1, 40],
]);
