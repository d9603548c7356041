import { defineStarterTasks } from './defineStarterTasks';

export const OIL_HEAT_TASKS = defineStarterTasks('Oil heat', [
  [801, 'Oil furnace tune-up', 1.5, 26],
  [802, 'Replace oil nozzle', 0.5, 9],
  [803, 'Replace oil filter and strainer', 0.5, 14],
  [804, 'Replace and set electrodes', 0.75, 24],
  [805, 'Replace cad cell', 0.5, 18],
  [806, 'Replace oil primary control', 1, 115],
  [807, 'Replace oil ignition transformer', 0.75, 66],
  [808, 'Replace oil pump', 1.5, 120],
  [809, 'Replace oil burner motor', 1.25, 125],
  [810, 'Replace oil pump coupling', 0.75, 9],
  [811, 'Bleed oil line and restart burner', 0.5, 0],
  [812, 'Clear blocked oil line', 1, 8],
  [813, 'Replace combustion chamber liner', 3, 110],
  [814, 'Replace barometric damper', 0.75, 42],
  [815, 'Replace oil burner assembly', 3, 620],
]);
