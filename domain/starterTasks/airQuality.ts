import { defineStarterTasks } from './defineStarterTasks';

export const AIR_QUALITY_TASKS = defineStarterTasks('Air quality', [
  [1401, 'Install media filter cabinet', 2, 125],
  [1402, 'Install UV coil light', 1, 165],
  [1403, 'Replace UV bulb', 0.25, 58],
  [1404, 'Install in-duct air purifier', 1.25, 410],
  [1405, 'Clean electronic air cleaner cells', 0.75, 5],
  [1406, 'Install bypass humidifier', 3, 195],
  [1407, 'Install fan-powered humidifier', 3, 295],
  [1408, 'Install steam humidifier', 4.5, 720],
  [1409, 'Replace humidifier pad', 0.25, 13],
  [1410, 'Replace humidifier solenoid valve', 0.75, 56],
  [1411, 'Replace humidistat', 0.75, 48],
  [1412, 'Replace steam humidifier canister', 0.5, 82],
  [1413, 'Install whole-house dehumidifier', 6, 1350],
  [1414, 'Service ERV or HRV', 1, 36],
  [1415, 'Install carbon monoxide alarm', 0.25, 44],
]);
