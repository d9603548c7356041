import { defineStarterTasks } from './defineStarterTasks';

export const THERMOSTATS_AND_ZONING_TASKS = defineStarterTasks('Thermostats and zoning', [
  [1301, 'Install basic digital thermostat', 0.75, 40],
  [1302, 'Install programmable thermostat', 0.75, 68],
  [1303, 'Install Wi-Fi smart thermostat', 1, 160],
  [1304, 'Install communicating wall control', 1.25, 440],
  [1305, 'Install customer-supplied thermostat', 1.25, 3],
  [1306, 'Install common-wire adapter', 0.5, 24],
  [1307, 'Run new thermostat wire, up to 50 ft', 1.75, 26],
  [1308, 'Move thermostat', 2, 24],
  [1309, 'Install remote room sensor', 0.5, 42],
  [1310, 'Replace zone damper motor', 1, 88],
  [1311, 'Replace zone damper', 1.75, 140],
  [1312, 'Replace zone control panel', 2, 210],
  [1313, 'Replace bypass damper', 1.5, 105],
  [1314, 'Replace discharge air sensor', 0.5, 26],
]);
