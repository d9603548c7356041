import { defineStarterTasks } from './defineStarterTasks';

export const MOTORS_AND_BLOWERS_TASKS = defineStarterTasks('Motors and blowers', [
  [301, 'Replace condenser fan motor, up to 1/4 HP', 1.75, 125],
  [302, 'Replace condenser fan motor, 1/3 to 1/2 HP', 1.75, 160],
  [303, 'Replace ECM condenser fan motor', 1.75, 380],
  [304, 'Replace condenser fan blade', 0.75, 62],
  [305, 'Replace PSC blower motor, up to 1/2 HP', 2, 130],
  [306, 'Replace PSC blower motor, 3/4 to 1 HP', 2, 185],
  [307, 'Replace constant-torque ECM blower motor (X13)', 2, 290],
  [308, 'Replace variable-speed ECM blower motor', 2, 560],
  [309, 'Replace ECM motor module', 1.25, 330],
  [310, 'Replace blower capacitor', 0.75, 8],
  [311, 'Replace blower wheel', 1.75, 85],
  [312, 'Replace blower housing', 2, 150],
  [313, 'Replace blower motor mount', 1.25, 34],
  [314, 'Replace blower belt', 0.5, 14],
  [315, 'Replace blower pulley', 1, 38],
  [316, 'Replace blower shaft and bearings', 2.5, 90],
  [317, 'Replace air handler fan control board', 1.25, 95],
  [318, 'Set blower speed and check airflow', 0.5, 0],
]);
