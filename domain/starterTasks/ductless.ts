import { defineStarterTasks } from './defineStarterTasks';

export const DUCTLESS_TASKS = defineStarterTasks('Ductless', [
  [1101, 'Mini-split tune-up, single zone', 1, 10],
  [1102, 'Mini-split tune-up, each extra head', 0.5, 5],
  [1103, 'Mini-split deep clean, first head', 1.75, 20],
  [1104, 'Mini-split deep clean, each extra head', 1, 14],
  [1105, 'Clear mini-split drain', 1.1, 5],
  [1106, 'Replace mini-split condensate pump', 1.25, 135],
  [1107, 'Replace mini-split indoor fan motor', 1.75, 130],
  [1108, 'Replace mini-split blower wheel', 1.75, 68],
  [1109, 'Replace mini-split outdoor fan motor', 1.5, 175],
  [1110, 'Replace mini-split indoor control board', 1.25, 170],
  [1111, 'Replace mini-split inverter board', 2, 440],
  [1112, 'Replace mini-split thermistor', 1, 24],
  [1113, 'Replace mini-split louver motor', 1, 32],
  [1114, 'Remake leaking flare connection', 2, 18],
  [1115, 'Replace mini-split remote', 0.25, 65],
  [1116, 'Install line set cover, up to 15 ft', 1.5, 85],
]);
