import {
  type BusinessProfile,
  RATE_INPUTS_ID,
  type RateInputs,
  type Settings,
} from '../../domain/entities/shop';
import type { ImageContent } from '../../services/logo';
import type { AppThunk } from '../createStore';
import {
  selectBusinessProfile,
  selectRateInputs,
  selectSettings,
} from '../selectors/shopSelectors';
import { saveImage } from './saveImage';
import { runUserEdit } from './userEdit';

export function saveRateInputs(inputs: Omit<RateInputs, 'id'>): AppThunk {
  return runUserEdit(({ transaction, state }) =>
    transaction.saveEntity('rateInputs', {
      ...selectRateInputs(state),
      ...inputs,
      id: RATE_INPUTS_ID,
    }),
  );
}

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return runUserEdit(({ transaction, state }) =>
    transaction.saveEntity('settings', { ...selectSettings(state), ...changes }),
  );
}

export function updateBusinessProfile(changes: Partial<BusinessProfile>): AppThunk {
  return runUserEdit(({ transaction, state }) =>
    transaction.saveEntity('businessProfile', { ...selectBusinessProfile(state), ...changes }),
  );
}

export function saveLogo(logo: ImageContent): AppThunk {
  return runUserEdit(async context => {
    const logoUri = await saveImage(context, logo);
    await context.transaction.saveEntity('businessProfile', {
      ...selectBusinessProfile(context.state),
      logoUri,
    });
  });
}
