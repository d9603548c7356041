import { defineStarterTasks } from './defineStarterTasks';

export const COILS_TASKS = defineStarterTasks('Coils', [
  [501, 'Replace evaporator coil, 1.5 to 2.5 ton', 4.5, 420],
  [502, 'Replace evaporator coil, 3 to 3.5 ton', 4.5, 530],
  [503, 'Replace evaporator coil, 4 to 5 ton', 5, 680],
  [504, 'Replace condenser coil, up to 3 ton', 5, 760],
  [505, 'Replace condenser coil, 3.5 to 5 ton', 5.5, 1050],
  [506, 'Replace TXV, bolt-on', 1.75, 85],
  [507, 'Replace TXV, brazed', 3, 105],
  [508, 'Replace electronic expansion valve (EEV)', 3, 165],
  [509, 'Replace metering piston', 1.75, 12],
  [510, 'Remount and insulate sensing bulb', 0.5, 6],
  [511, 'Repair coil leak at return bend', 3, 45],
  [512, 'Replace coil temperature sensor', 0.75, 24],
  [513, 'Replace A2L refrigerant leak sensor', 0.75, 115],
  [514, 'Install condenser hail guard', 1, 135],
]);
