import type { FieldValues } from 'react-hook-form';
import { type AppForm, type AppFormOptions, useAppForm } from './useAppForm';
import { useAppNavigation } from './useAppNavigation';
import { useDiscardGuard } from './useDiscardGuard';

/** A form that fills a screen. It asks before discarding changes, and closes after a save. */
export function useScreenForm<Values extends FieldValues, Output extends object>(
  options: AppFormOptions<Values, Output>,
): AppForm<Values, Output> & { closeScreen: () => void } {
  const navigation = useAppNavigation();
  const form = useAppForm(options, closeScreen);
  const disableGuard = useDiscardGuard(form.isDirty);

  function closeScreen(): void {
    disableGuard();
    navigation.goBack();
  }

  return { ...form, closeScreen };
}
