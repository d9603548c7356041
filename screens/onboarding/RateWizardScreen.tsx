import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ActionButton } from '../../components/buttons/ActionButton';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Screen } from '../../components/layout/Screen';
import { useAppForm } from '../../hooks/useAppForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { t } from '../../i18n';
import { selectRateInputs } from '../../store/selectors/shopSelectors';
import { saveRateInputs } from '../../store/thunks/shopThunks';
import { RateResult } from './RateResult';
import { buildWizardValues, WIZARD_STEPS, wizardSchema } from './wizardForm';
import { WizardStep } from './WizardStep';

const RESULT_INDEX: number = WIZARD_STEPS.length;
const HOURS_STEP_INDEX = WIZARD_STEPS.findIndex(step => step.key === 'hours');

/** `suggestedHours` opens the hours step with that whole-shop figure. */
type RateWizardProps = StaticScreenProps<{ suggestedHours: number } | undefined>;

export function RateWizardScreen({ route }: RateWizardProps): ReactElement {
  const suggestedHours = route.params?.suggestedHours;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const savedInputs = useAppSelector(selectRateInputs);
  // With saved answers the wizard starts at its result, and each reopened step returns there.
  const [isFirstRun] = useState(savedInputs === undefined);
  const revisitIndex = suggestedHours === undefined ? RESULT_INDEX : HOURS_STEP_INDEX;
  const [stepIndex, setStepIndex] = useState(isFirstRun ? 0 : revisitIndex);

  const form = useAppForm(
    {
      schema: wizardSchema,
      defaultValues: buildWizardValues(savedInputs, suggestedHours),
      onSubmit: inputs => dispatch(saveRateInputs(inputs)),
    },
    openPriceBook,
  );
  const inputs = wizardSchema.safeParse(form.watch()).data;
  const previousIndex = isFirstRun ? stepIndex - 1 : RESULT_INDEX;
  const canStepBack = isFirstRun
    ? stepIndex > 0
    : stepIndex !== RESULT_INDEX && inputs !== undefined;
  const disableGuard = useDiscardGuard(
    form.isDirty,
    canStepBack ? () => setStepIndex(previousIndex) : undefined,
  );

  function openPriceBook(): void {
    disableGuard();
    navigation.reset({ routes: [{ name: 'Home', params: { screen: 'PriceBook' } }] });
  }

  if (stepIndex === RESULT_INDEX) {
    return (
      <Screen
        isWide
        header={{ title: t('wizard.title') }}
        footer={<SubmitButton form={form} title={t('wizard.save')} />}
      >
        {inputs && <RateResult inputs={inputs} onEditStep={setStepIndex} />}
      </Screen>
    );
  }

  const step = WIZARD_STEPS[stepIndex];
  const completeStep = async (): Promise<void> => {
    if (
      await form.trigger(
        step.key === 'hours' ? ['hours.billableHours', 'hours.technicianCount'] : step.fieldName,
      )
    ) {
      setStepIndex(isFirstRun ? stepIndex + 1 : RESULT_INDEX);
    }
  };
  return (
    <Screen
      key={step.key}
      header={{
        title: t('wizard.title'),
        subtitle: t('wizard.progress', { number: stepIndex + 1, total: WIZARD_STEPS.length }),
      }}
      footer={<ActionButton title={t('common.next')} onPress={completeStep} testID="wizard-next" />}
    >
      <WizardStep form={form} stepIndex={stepIndex} onSubmit={completeStep} />
    </Screen>
  );
}
