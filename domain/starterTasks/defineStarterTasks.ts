import type { Task } from '../entities/task';

/** `serialNumber` determines the stored id, so it must never change or be reused. */
type StarterTaskRow = [
  serialNumber: number,
  name: string,
  laborHours: number,
  partsCostDollars: number,
];

const STARTER_ID_PREFIX = '00000000-0000-4000-8001-';

/** The same on every device, so that two devices in one account seed the same records. */
export function getStarterId(serialNumber: number): string {
  return STARTER_ID_PREFIX + String(serialNumber).padStart(12, '0');
}

export function isStarterId(id: string): boolean {
  return id.startsWith(STARTER_ID_PREFIX);
}

export function defineStarterTasks(category: string, rows: StarterTaskRow[]): Task[] {
  return rows.map(([serialNumber, name, laborHours, partsCostDollars]) => ({
    id: getStarterId(serialNumber),
    name,
    category,
    laborHours,
    partsCostCents: partsCostDollars * 100,
    isStarter: true,
    notes: '',
  }));
}
