import { defineStarterTasks } from './defineStarterTasks';

export const DUCTS_TASKS = defineStarterTasks('Ducts', [
  [1501, 'Reconnect loose duct', 1, 14],
  [1502, 'Seal duct joints with mastic, up to 10', 1.5, 24],
  [1503, 'Seal plenum and air handler', 1.25, 22],
  [1504, 'Replace flex duct run, up to 8 inch', 1.5, 56],
  [1505, 'Replace flex duct run, 10 to 14 inch', 1.75, 95],
  [1506, 'Add supply run and register', 3, 110],
  [1507, 'Add return duct and grille', 3.5, 160],
  [1508, 'Replace supply plenum', 3.5, 145],
  [1509, 'Replace return plenum', 3, 130],
  [1510, 'Install balancing damper', 0.75, 20],
  [1511, 'Replace supply register', 0.25, 15],
  [1512, 'Replace return filter grille', 0.75, 46],
  [1513, 'Insulate duct, per 10 ft', 0.75, 28],
  [1514, 'Static pressure test and air balance', 1.5, 0],
  [1515, 'Duct leakage test', 2, 10],
  [1516, 'Clean dryer vent', 1, 0],
]);
