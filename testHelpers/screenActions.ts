import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

const CONTROL_ROLES = /^(button|radio|tab|switch|checkbox)$/;
/** Long enough for a storage write, a sheet animation and a list layout. */
const SETTLE_TIME_MS = 300;

export function setWindowSize(width: number, height: number) {
  const size = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

/** Renders happen when act ends, so the second round runs the effects that the first caused. */
export async function advanceTime(durationMs = SETTLE_TIME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_TIME_MS));
}

export function getControl(name: string | RegExp) {
  return screen.getAllByRole(CONTROL_ROLES, { name })[0];
}

/** Presses each control in turn, by its label or one of its texts. */
export async function press(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(getControl(name));
    await advanceTime();
  }
}

export async function pressTwiceQuickly(name: string) {
  const control = getControl(name);
  fireEvent.press(control);
  fireEvent.press(control);
  await advanceTime();
}

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

/** Types each text into the field with that label. */
export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await advanceTime();
}

export async function answerWizardSteps(...answers: string[]) {
  for (const answer of answers) {
    fireEvent.changeText(screen.getByTestId('wizard-field'), answer);
    await press('Next');
  }
}

export async function completeOnboarding() {
  await press('Get started');
  await answerWizardSteps('60,000', '40,000', '1,600', '20', '50');
  await press('Save rate');
}
