import { screen } from '@testing-library/react-native';
import { renderQuote } from '../../testHelpers/renderApp';
import {
  fillFields,
  getControl,
  press,
  pressAndroidBack,
  pressTwiceQuickly,
} from '../../testHelpers/screenActions';

it('closes only the top sheet on Android Back', async () => {
  await renderQuote();
  await press('Custom line', 'Help: Member price');

  await pressAndroidBack();

  expect(screen.getByLabelText('Description')).toBeOnTheScreen();
});

it('leaves the screen on Android Back once its sheet is closed', async () => {
  await renderQuote();
  await press('More actions');

  await pressAndroidBack();
  await pressAndroidBack();

  expect(getControl('New Quote')).toBeOnTheScreen();
});

it('keeps typed text when the user declines to discard it', async () => {
  await renderQuote();
  await press('Custom line');
  await fillFields({ Description: 'Haul away' });

  await press('Close', 'Keep editing');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Haul away');
});

it('opens one sheet on a double tap', async () => {
  await renderQuote();

  await pressTwiceQuickly('Custom line');
  await press('Close');

  expect(getControl('Present')).toBeOnTheScreen();
});
