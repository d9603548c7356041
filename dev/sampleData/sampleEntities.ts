import type { Customer } from '../../domain/entities/customer';
import {
  type BusinessProfile,
  DEFAULT_BUSINESS_PROFILE,
  DEFAULT_SETTINGS,
  RATE_INPUTS_ID,
  type RateInputs,
  type Settings,
} from '../../domain/entities/shop';
import type { Task } from '../../domain/entities/task';
import type { SignatureStroke } from '../../domain/signature';
import { STARTER_TASKS } from '../../domain/starterTasks';
import type { SeededRandom } from './seededRandom';

const FIRST_NAMES =
  'Dana José Marcus Priya Walter Keisha Tom Mei Luis Grace Omar Ruth Colin Aisha Hank Nora'.split(
    ' ',
  );
const LAST_NAMES =
  'Whitfield Nguyễn Okafor Patel Brandt Jackson O’Leary Chen Ortiz Lindqvist Haddad Kowalski Reyes Abbott'.split(
    ' ',
  );
const STREETS = [
  'Alder Court',
  'Mill Road',
  'Prairie Lane',
  'Oak Street',
  'Harbor Drive',
  'Fifth Avenue',
  'Quarry Way',
];

export const SAMPLE_PROFILE: BusinessProfile = {
  ...DEFAULT_BUSINESS_PROFILE,
  name: 'Cedar Ridge Heating & Air',
  licenseNo: 'HV-48213',
  phone: '(217) 555-0100',
  email: 'office@cedarridge.example',
  address: '410 Depot Street, Springfield',
  paymentInstructions:
    'Make checks payable to Cedar Ridge Heating & Air, or pay by Zelle at (217) 555-0100.',
  terms:
    'Parts and labor are covered for one year from the date of the repair. Payment is due when the work is finished.',
  pdfFooter: 'Thank you for choosing a local shop.',
};

export const SAMPLE_RATE_INPUTS: RateInputs = {
  id: RATE_INPUTS_ID,
  techPayYearCents: 7_800_000,
  overheadYearCents: 6_600_000,
  billableHours: 1_200,
  profitPct: 20,
  partsMarkupPct: 100,
  technicianCount: 1,
};

export const SAMPLE_SETTINGS: Settings = { ...DEFAULT_SETTINGS, defaultTaxPct: 6.25 };

/** The starter tasks, then variations of them. Every tenth variation has an edited price. */
export function generateTask(random: SeededRandom, index: number): Task {
  const task = STARTER_TASKS[index % STARTER_TASKS.length];
  if (index < STARTER_TASKS.length) {
    return task;
  }
  const overridePriceCents =
    index % 10 === 0 ? 9_900 + random.generateInteger(300) * 100 : undefined;
  return {
    ...task,
    id: random.generateId(),
    name: `${task.name} (OEM ${index})`,
    isStarter: false,
    overridePriceCents,
  };
}

export function generateCustomer(random: SeededRandom, createdAt: Date): Customer {
  return {
    id: random.generateId(),
    name: `${random.pickItem(FIRST_NAMES)} ${random.pickItem(LAST_NAMES)}`,
    phone: `(217) 555-0${100 + random.generateInteger(100)}`,
    email: `customer${random.generateInteger(10_000)}@example.com`,
    address: `${1 + random.generateInteger(9_000)} ${random.pickItem(STREETS)}`,
    isMember: random.generateInteger(4) === 0,
    createdAt: createdAt.toISOString(),
  };
}

export function generateSignatureStrokes(random: SeededRandom): SignatureStroke[] {
  return [0, 190].map(startX =>
    Array.from({ length: 150 }, (_, step) => ({
      x: startX + step + 14 * Math.cos(step / 3),
      y: 60 + (36 - step / 6) * Math.sin(step / 3) + random.generateInteger(2),
    })),
  );
}
