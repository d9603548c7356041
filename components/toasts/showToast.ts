import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { AppError } from '../../domain/errors';
import { describeError } from '../../i18n/errorMessages';

const SHORT_DURATION_MS = 2_500;
const LONG_DURATION_MS = 7_000;

export interface ToastOptions {
  /** Adds an Undo button. */
  onUndo?: () => Promise<unknown>;
}

export function showToast(message: string, options: ToastOptions = {}): void {
  Toast.show({
    type: 'success',
    text1: message,
    props: options,
    visibilityTime: options.onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  if (!(error instanceof AppError)) {
    console.error(error);
  }
  const message = describeError(error);
  Toast.show({ type: 'error', text1: message, props: {}, visibilityTime: LONG_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  Toast.hide();
}
