import { z } from 'zod';
import {
  createNumberField,
  formatMoneyInput,
  moneyField,
} from '../../components/forms/fieldSchemas';
import type { RateInputs } from '../../domain/entities/shop';
import {
  BILLABLE_HOURS_RANGE,
  MARKUP_PCT_RANGE,
  PROFIT_PCT_RANGE,
  TECHNICIAN_COUNT_RANGE,
} from '../../domain/limits';
import { formatNumber } from '../../domain/money';
import { calculateShopTotals, divideAmongTechnicians } from '../../domain/rateWorksheet';
import type { AppForm } from '../../hooks/useAppForm';
import { t } from '../../i18n';

const { min: MIN_HOURS, max: MAX_HOURS } = BILLABLE_HOURS_RANGE;
const HOURS_RANGE_MESSAGE = t('wizard.hoursOutOfRange', {
  min: MIN_HOURS,
  max: formatNumber(MAX_HOURS),
});

// Its own object, so that the rule across both fields applies before the later steps are valid.
const hoursSchema = z
  .object({
    billableHours: createNumberField(
      { ...BILLABLE_HOURS_RANGE, max: Infinity },
      HOURS_RANGE_MESSAGE,
    ),
    technicianCount: createNumberField(TECHNICIAN_COUNT_RANGE),
  })
  .refine(
    hours => {
      const { billableHours } = divideAmongTechnicians({
        ...hours,
        techPayYearCents: 0,
        overheadYearCents: 0,
      });
      return billableHours >= MIN_HOURS && billableHours <= MAX_HOURS;
    },
    { path: ['billableHours'], message: HOURS_RANGE_MESSAGE },
  );

/** The fields hold whole-shop totals; the output is what gets stored. */
export const wizardSchema = z
  .object({
    techPayYearCents: moneyField,
    overheadYearCents: moneyField,
    hours: hoursSchema,
    profitPct: createNumberField(PROFIT_PCT_RANGE),
    partsMarkupPct: createNumberField(MARKUP_PCT_RANGE),
  })
  .transform(({ hours, ...values }): Omit<RateInputs, 'id'> => ({
    ...values,
    ...divideAmongTechnicians({ ...values, ...hours }),
  }));

export type WizardValues = z.input<typeof wizardSchema>;
export type WizardForm = AppForm<WizardValues, z.output<typeof wizardSchema>>;

export const WIZARD_STEPS = [
  {
    key: 'pay',
    fieldName: 'techPayYearCents',
    kind: 'money',
    icon: 'account-hard-hat-outline',
    helpTopic: 'burden',
  },
  {
    key: 'overhead',
    fieldName: 'overheadYearCents',
    kind: 'money',
    icon: 'storefront-outline',
    helpTopic: 'overhead',
  },
  {
    key: 'hours',
    fieldName: 'hours.billableHours',
    kind: 'number',
    icon: 'clock-outline',
    helpTopic: 'billableHours',
  },
  {
    key: 'profit',
    fieldName: 'profitPct',
    kind: 'percent',
    icon: 'trending-up',
    helpTopic: 'profit',
  },
  {
    key: 'markup',
    fieldName: 'partsMarkupPct',
    kind: 'percent',
    icon: 'tag-outline',
    helpTopic: 'markup',
  },
] as const;

const FIRST_RUN_VALUES: WizardValues = {
  techPayYearCents: '',
  overheadYearCents: '',
  hours: { billableHours: '', technicianCount: '1' },
  profitPct: '20',
  partsMarkupPct: '100',
};

export function buildWizardValues(
  inputs: RateInputs | undefined,
  suggestedHours: number | undefined,
): WizardValues {
  if (!inputs) {
    return FIRST_RUN_VALUES;
  }
  const totals = calculateShopTotals(inputs);
  return {
    techPayYearCents: formatMoneyInput(totals.techPayYearCents),
    overheadYearCents: formatMoneyInput(totals.overheadYearCents),
    hours: {
      billableHours: formatNumber(suggestedHours ?? totals.billableHours),
      technicianCount: String(inputs.technicianCount),
    },
    profitPct: String(inputs.profitPct),
    partsMarkupPct: String(inputs.partsMarkupPct),
  };
}
