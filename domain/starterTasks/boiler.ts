import { defineStarterTasks } from './defineStarterTasks';

export const BOILER_TASKS = defineStarterTasks('Boiler', [
  [1201, 'Boiler cleaning and tune-up', 1.5, 14],
  [1202, 'Flush boiler and add inhibitor', 2.25, 55],
  [1203, 'Replace circulator pump', 2, 155],
  [1204, 'Replace boiler expansion tank', 1.25, 58],
  [1205, 'Replace boiler relief valve', 0.75, 26],
  [1206, 'Replace fill valve and backflow preventer', 1.5, 105],
  [1207, 'Replace zone valve', 1.75, 105],
  [1208, 'Replace zone valve head', 0.75, 72],
  [1209, 'Replace aquastat', 1.25, 185],
  [1210, 'Replace low-water cutoff', 1.5, 150],
  [1211, 'Replace automatic air vent', 0.75, 18],
  [1212, 'Purge air from heating loop', 1, 0],
  [1213, 'Replace boiler igniter', 1, 52],
  [1214, 'Replace boiler temperature and pressure gauge', 1, 32],
  [1215, 'Replace boiler vent damper', 1.25, 170],
  [1216, 'Replace steam radiator vent', 0.35, 26],
  [1217, 'Replace steam boiler sight glass', 0.75, 20],
]);
