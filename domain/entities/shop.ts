import { z } from 'zod';
import {
  BILLABLE_HOURS_RANGE,
  MARKUP_PCT_RANGE,
  MEMBER_DISCOUNT_PCT_RANGE,
  PROFIT_PCT_RANGE,
  TAX_PCT_RANGE,
  TECHNICIAN_COUNT_RANGE,
} from '../limits';
import type { HourlyRateInputs } from '../pricing';
import {
  addressSchema,
  centsSchema,
  createNumberSchema,
  notesSchema,
  shortTextSchema,
  termsSchema,
} from './fields';
import { imagePathSchema } from './image';

// A shop has one record of each of these types. Fixed ids make every device edit the same one.
const BUSINESS_PROFILE_ID = '00000000-0000-4000-8000-000000000001';
export const RATE_INPUTS_ID = '00000000-0000-4000-8000-000000000002';
const SETTINGS_ID = '00000000-0000-4000-8000-000000000003';

export interface BusinessProfile {
  id: string;
  name: string;
  logoUri?: string;
  licenseNo: string;
  phone: string;
  email: string;
  address: string;
  paymentInstructions: string;
  terms: string;
  pdfFooter: string;
  currency: 'USD';
}

export interface RateInputs extends HourlyRateInputs {
  id: string;
  partsMarkupPct: number;
  /** Pay, overhead and hours are the shop's totals divided by this count. */
  technicianCount: number;
}

export interface Settings {
  id: string;
  diagnosticFeeCents: number;
  memberDiscountPct: number;
  defaultTaxPct: number;
  isPartsOnlyTax: boolean;
}

export const DEFAULT_BUSINESS_PROFILE: BusinessProfile = {
  id: BUSINESS_PROFILE_ID,
  name: '',
  licenseNo: '',
  phone: '',
  email: '',
  address: '',
  paymentInstructions: '',
  terms: '',
  pdfFooter: '',
  currency: 'USD',
};

export const DEFAULT_SETTINGS: Settings = {
  id: SETTINGS_ID,
  diagnosticFeeCents: 8_900,
  memberDiscountPct: 10,
  defaultTaxPct: 0,
  isPartsOnlyTax: false,
};

export const businessProfileSchema: z.ZodType<BusinessProfile> = z.looseObject({
  id: z.literal(BUSINESS_PROFILE_ID),
  name: shortTextSchema,
  logoUri: imagePathSchema.optional(),
  licenseNo: shortTextSchema,
  phone: shortTextSchema,
  email: shortTextSchema,
  address: addressSchema,
  paymentInstructions: notesSchema,
  terms: termsSchema,
  pdfFooter: notesSchema,
  currency: z.literal('USD'),
});

export const rateInputsSchema: z.ZodType<RateInputs> = z.looseObject({
  id: z.literal(RATE_INPUTS_ID),
  techPayYearCents: centsSchema,
  overheadYearCents: centsSchema,
  billableHours: createNumberSchema(BILLABLE_HOURS_RANGE),
  profitPct: createNumberSchema(PROFIT_PCT_RANGE),
  partsMarkupPct: createNumberSchema(MARKUP_PCT_RANGE),
  technicianCount: createNumberSchema(TECHNICIAN_COUNT_RANGE),
});

export const settingsSchema: z.ZodType<Settings> = z.looseObject({
  id: z.literal(SETTINGS_ID),
  diagnosticFeeCents: centsSchema,
  memberDiscountPct: createNumberSchema(MEMBER_DISCOUNT_PCT_RANGE),
  defaultTaxPct: createNumberSchema(TAX_PCT_RANGE),
  isPartsOnlyTax: z.boolean(),
});
