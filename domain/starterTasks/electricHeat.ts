import { defineStarterTasks } from './defineStarterTasks';

export const ELECTRIC_HEAT_TASKS = defineStarterTasks('Electric heat', [
  [901, 'Replace heating element, 5 kW', 1.25, 58],
  [902, 'Replace heat strip kit, up to 10 kW', 1.75, 150],
  [903, 'Replace heat strip kit, 15 to 20 kW', 2, 265],
  [904, 'Restring heat strip coil', 1.5, 28],
  [905, 'Replace sequencer', 0.75, 26],
  [906, 'Replace electric heat relay', 0.75, 24],
  [907, 'Replace fusible link', 0.75, 8],
  [908, 'Replace heat strip limit switch', 0.75, 16],
  [909, 'Replace air handler breaker', 0.75, 38],
  [910, 'Rewire burnt heat strip terminals', 1, 16],
]);
