import { defineStarterTasks } from './defineStarterTasks';

export const HEAT_PUMP_TASKS = defineStarterTasks('Heat pump', [
  [1001, 'Replace reversing valve', 5, 230],
  [1002, 'Replace reversing valve solenoid coil', 0.75, 40],
  [1003, 'Replace defrost control board', 1.25, 115],
  [1004, 'Replace defrost sensor', 0.75, 22],
  [1005, 'Replace outdoor temperature sensor', 0.5, 26],
  [1006, 'Replace suction accumulator', 3.5, 130],
  [1007, 'Replace heat pump check valve', 3, 42],
  [1008, 'Replace outdoor TXV', 3, 115],
  [1009, 'Replace bi-flow filter drier', 2, 36],
  [1010, 'Replace inverter drive board', 2, 720],
  [1011, 'Install heat pump risers', 1, 38],
  [1012, 'De-ice outdoor coil and test defrost', 1, 0],
  [1013, 'Install dual-fuel control', 1.5, 105],
]);
