import {
  type BusinessProfile,
  DEFAULT_BUSINESS_PROFILE,
  DEFAULT_SETTINGS,
  type RateInputs,
  type Settings,
} from '../../domain/entities/shop';
import type { ShopRates } from '../../domain/margins/taskMargins';
import { calculateHourlyRate } from '../../domain/pricing';
import type { RootState } from '../createStore';
import { createAppSelector } from './createAppSelector';

const ZERO_RATES: ShopRates = {
  hourlyRateCents: 0,
  costPerHourCents: 0,
  partsMarkupPct: 0,
  profitPct: 0,
};

export const selectSettings = (state: RootState): Settings =>
  state.summaries.settings[0] ?? DEFAULT_SETTINGS;

export const selectBusinessProfile = (state: RootState): BusinessProfile =>
  state.summaries.businessProfile[0] ?? DEFAULT_BUSINESS_PROFILE;

/** Undefined until the Rate Wizard has been saved. */
export const selectRateInputs = (state: RootState): RateInputs | undefined =>
  state.summaries.rateInputs[0];

export const selectHasRateInputs = (state: RootState): boolean =>
  selectRateInputs(state) !== undefined;

export const selectShopRates = createAppSelector([selectRateInputs], (inputs): ShopRates =>
  inputs
    ? {
        ...calculateHourlyRate(inputs),
        partsMarkupPct: inputs.partsMarkupPct,
        profitPct: inputs.profitPct,
      }
    : ZERO_RATES,
);
