import { defineStarterTasks } from './defineStarterTasks';

export const MAINTENANCE_TASKS = defineStarterTasks('Maintenance', [
  [101, 'AC tune-up', 0.75, 8],
  [102, 'Gas furnace tune-up', 0.75, 8],
  [103, 'Heat pump tune-up', 1, 8],
  [104, 'Package unit tune-up', 1.25, 10],
  [105, 'Heating and cooling tune-up, same visit', 1.5, 14],
  [106, 'Tune-up for each extra system', 0.5, 8],
  [107, 'Clean condenser coil', 0.75, 12],
  [108, 'Split and deep clean condenser coil', 2, 20],
  [109, 'Clean evaporator coil in place', 1, 18],
  [110, 'Pull and clean evaporator coil', 4, 55],
  [111, 'Pull and clean blower wheel', 1.5, 10],
  [112, 'Replace 1-inch pleated filter', 0.1, 6],
  [113, 'Replace 4- or 5-inch media filter', 0.15, 28],
  [114, 'Combustion analysis and carbon monoxide test', 0.5, 0],
  [115, 'Camera inspection of heat exchanger', 0.75, 0],
  [116, 'Level outdoor unit', 0.75, 15],
  [117, 'Replace outdoor unit pad', 1.5, 55],
  [118, 'Straighten coil fins', 0.5, 0],
]);
