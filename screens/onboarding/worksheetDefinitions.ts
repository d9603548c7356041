import {
  createNumberField,
  defaultToZero,
  type FieldSchema,
  formatMoneyInput,
  moneyField,
} from '../../components/forms/fieldSchemas';
import { TECHNICIAN_COUNT_RANGE } from '../../domain/limits';
import { formatCompactMoney, formatNumber } from '../../domain/money';
import {
  calculateYearlyBillableHours,
  calculateYearlyOverheadCents,
  calculateYearlyPayCents,
} from '../../domain/rateWorksheet';
import type { HelpTopic } from '../../i18n/resources/help';
import type { WorksheetFieldName } from '../../i18n/resources/onboarding';

export interface WorksheetResult {
  /** The text for the wizard's field. */
  fieldText: string;
  displayText: string;
  technicianCount?: number;
}

interface WorksheetField {
  name: WorksheetFieldName;
  kind: 'money' | 'number' | 'percent';
  schema: FieldSchema<number>;
  initialText?: string;
  helpTopic?: HelpTopic;
}

interface WorksheetDefinition {
  fields: WorksheetField[];
  calculateResult(values: Record<string, number>): WorksheetResult;
}

const MONTHLY_BILL_NAMES = [
  'ownerPay',
  'officePay',
  'rent',
  'vehicles',
  'insurance',
  'advertising',
  'otherBills',
] as const;

const TECHNICIAN_COUNT_FIELD: WorksheetField = {
  name: 'technicianCount',
  kind: 'number',
  schema: createNumberField(TECHNICIAN_COUNT_RANGE),
};

function createBoundedField(max: number, decimalPlaces: number = 2): FieldSchema<number> {
  return createNumberField({ min: 0, max, decimalPlaces });
}

function buildMoneyResult(cents: number, technicianCount?: number): WorksheetResult {
  return {
    fieldText: formatMoneyInput(cents),
    displayText: formatCompactMoney(cents),
    technicianCount,
  };
}

export type WorksheetKey = 'pay' | 'overhead' | 'hours';

export const WORKSHEETS: Record<WorksheetKey, WorksheetDefinition> = {
  pay: {
    fields: [
      TECHNICIAN_COUNT_FIELD,
      { name: 'hourlyWageCents', kind: 'money', schema: moneyField },
      {
        name: 'paidHoursPerWeek',
        kind: 'number',
        schema: createBoundedField(100),
        initialText: '40',
      },
      {
        name: 'burdenPct',
        kind: 'percent',
        schema: createBoundedField(200, 3),
        initialText: '25',
        helpTopic: 'burden',
      },
    ],
    calculateResult: ({ technicianCount, hourlyWageCents, paidHoursPerWeek, burdenPct }) =>
      buildMoneyResult(
        calculateYearlyPayCents({ technicianCount, hourlyWageCents, paidHoursPerWeek, burdenPct }),
        technicianCount,
      ),
  },
  overhead: {
    fields: MONTHLY_BILL_NAMES.map(name => ({
      name,
      kind: 'money',
      schema: defaultToZero(moneyField),
    })),
    calculateResult: monthlyBills =>
      buildMoneyResult(calculateYearlyOverheadCents(Object.values(monthlyBills))),
  },
  hours: {
    fields: [
      TECHNICIAN_COUNT_FIELD,
      { name: 'callsPerDay', kind: 'number', schema: createBoundedField(24), initialText: '4' },
      { name: 'hoursPerCall', kind: 'number', schema: createBoundedField(24), initialText: '1.25' },
      {
        name: 'workingDaysPerYear',
        kind: 'number',
        schema: createBoundedField(366, 0),
        initialText: '240',
      },
    ],
    calculateResult({ technicianCount, callsPerDay, hoursPerCall, workingDaysPerYear }) {
      const text = formatNumber(
        calculateYearlyBillableHours({
          technicianCount,
          callsPerDay,
          hoursPerCall,
          workingDaysPerYear,
        }),
      );
      return { fieldText: text, displayText: text, technicianCount };
    },
  },
};

export function hasWorksheet(stepKey: string): stepKey is WorksheetKey {
  return stepKey in WORKSHEETS;
}
