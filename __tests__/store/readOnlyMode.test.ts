import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { paywallClosed } from '../../store/slices/appSlice';
import * as acceptanceThunks from '../../store/thunks/acceptanceThunks';
import * as customerThunks from '../../store/thunks/customerThunks';
import * as invoiceThunks from '../../store/thunks/invoiceThunks';
import * as quoteThunks from '../../store/thunks/quoteThunks';
import * as shopThunks from '../../store/thunks/shopThunks';
import * as taskThunks from '../../store/thunks/taskThunks';
import * as templateThunks from '../../store/thunks/templateThunks';
import { startShop } from '../../testHelpers/testDevice';

const EDIT_MODULES = {
  acceptanceThunks,
  customerThunks,
  invoiceThunks,
  quoteThunks,
  shopThunks,
  taskThunks,
  templateThunks,
};
const THUNK_CREATORS = Object.values(EDIT_MODULES).flatMap(Object.entries);

it('covers every thunk module that edits', () => {
  const moduleNames = readdirSync('store/thunks').map(file => basename(file, '.ts'));

  expect(moduleNames.filter(name => name.endsWith('Thunks') && !(name in EDIT_MODULES))).toEqual([
    'startupThunks',
  ]);
});

it.each(THUNK_CREATORS)(
  '%s starts no transaction in read-only mode',
  async (_name, createThunk) => {
    const device = await startShop();
    await device.database.updateDeviceState({ entitlement: { active: false, plan: 'none' } });
    const runTransaction = jest.spyOn(device.database, 'runTransaction');

    // The check precedes any use of the arguments; a batch thunk only needs a non-empty list.
    const edit = device.dispatch(createThunk([{}]));
    device.dispatch(paywallClosed());

    await expect(edit).rejects.toMatchObject({ code: 'readOnly' });
    expect(runTransaction).not.toHaveBeenCalled();
  },
);
