import {
  type BusinessProfile,
  RATE_INPUTS_ID,
  type RateInputs,
  type Settings,
} from '../../domain/entities/shop';
import type { Entities } from '../../domain/records/entityRecord';
import type { ImageContent } from '../../services/logo';
import type { AppThunk } from '../createStore';
import {
  selectBusinessProfile,
  selectRateInputs,
  selectSettings,
} from '../selectors/shopSelectors';
import { saveImage } from './saveImage';
import { type EditContext, runUserEdit } from './userEdit';

export function saveRateInputs(inputs: Omit<RateInputs, 'id'>): AppThunk {
  return runUserEdit(({ transaction, state }) =>
    transaction.saveEntity('rateInputs', {
      ...selectRateInputs(state),
      ...inputs,
      id: RATE_INPUTS_ID,
    }),
  );
}

/** An unchanged default is not stored, because it would win over the account's older record. */
async function saveChanges<Type extends 'settings' | 'businessProfile'>(
  { transaction }: EditContext,
  entityType: Type,
  current: Entities[Type],
  changes: Partial<Entities[Type]>,
): Promise<void> {
  const updated = { ...current, ...changes };
  if (JSON.stringify(updated) !== JSON.stringify(current)) {
    await transaction.saveEntity(entityType, updated);
  }
}

export function updateSettings(changes: Partial<Settings>): AppThunk {
  return runUserEdit(context =>
    saveChanges(context, 'settings', selectSettings(context.state), changes),
  );
}

export function updateBusinessProfile(changes: Partial<BusinessProfile>): AppThunk {
  return runUserEdit(context =>
    saveChanges(context, 'businessProfile', selectBusinessProfile(context.state), changes),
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
