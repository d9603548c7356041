import type { Task } from '../entities/task';
import { AIR_QUALITY_TASKS } from './airQuality';
import { BOILER_TASKS } from './boiler';
import { COILS_TASKS } from './coils';
import { COMPRESSORS_AND_REFRIGERANT_TASKS } from './compressorsAndRefrigerant';
import { CONDENSATE_TASKS } from './condensate';
import { DUCTLESS_TASKS } from './ductless';
import { DUCTS_TASKS } from './ducts';
import { ELECTRICAL_TASKS } from './electrical';
import { ELECTRIC_HEAT_TASKS } from './electricHeat';
import { GAS_FURNACE_TASKS } from './gasFurnace';
import { HEAT_PUMP_TASKS } from './heatPump';
import { MAINTENANCE_TASKS } from './maintenance';
import { MOTORS_AND_BLOWERS_TASKS } from './motorsAndBlowers';
import { OIL_HEAT_TASKS } from './oilHeat';
import { THERMOSTATS_AND_ZONING_TASKS } from './thermostatsAndZoning';

/** Hours and wholesale parts costs are model-estimated starting points. */
export const STARTER_TASKS: Task[] = [
  ...MAINTENANCE_TASKS,
  ...ELECTRICAL_TASKS,
  ...MOTORS_AND_BLOWERS_TASKS,
  ...COMPRESSORS_AND_REFRIGERANT_TASKS,
  ...COILS_TASKS,
  ...CONDENSATE_TASKS,
  ...GAS_FURNACE_TASKS,
  ...OIL_HEAT_TASKS,
  ...ELECTRIC_HEAT_TASKS,
  ...HEAT_PUMP_TASKS,
  ...DUCTLESS_TASKS,
  ...BOILER_TASKS,
  ...THERMOSTATS_AND_ZONING_TASKS,
  ...AIR_QUALITY_TASKS,
  ...DUCTS_TASKS,
];

export function getStarterTask(name: string): Task {
  const task = STARTER_TASKS.find(candidate => candidate.name === name);
  if (!task) {
    throw new Error(`name "${name}" is not in STARTER_TASKS`);
  }
  return task;
}
