import { AppError } from '../domain/errors';
import { i18n, t } from './index';

/** The one conversion from a thrown value to the text that users see. */
export function describeError(error: unknown): string {
  const defaultValue = t('errors.unexpected');
  return error instanceof AppError
    ? i18n.t(`errors.${error.code}`, { ...error.params, defaultValue })
    : defaultValue;
}
