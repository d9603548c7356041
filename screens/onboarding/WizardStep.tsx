import { useTheme } from '@rneui/themed';
import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/buttons/ActionButton';
import { TextField } from '../../components/forms/TextField';
import { IconCircle } from '../../components/Icon';
import { Column, Row } from '../../components/layout/Stacks';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { BILLABLE_HOURS_RANGE } from '../../domain/limits';
import { parseDecimal } from '../../domain/money';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { t } from '../../i18n';
import { useOnboardingStyles } from '../../styles/onboardingStyles';
import { RateWorksheet } from './RateWorksheet';
import { WIZARD_STEPS, type WizardForm } from './wizardForm';
import { hasWorksheet, type WorksheetResult } from './worksheetDefinitions';

/** In a lower window the icon would push the field out of view. Multiplied by the text scale. */
const MIN_HEIGHT_FOR_ICON = 620;

interface WizardStepProps {
  form: WizardForm;
  stepIndex: number;
  onSubmit: () => void;
}

export function WizardStep({ form, stepIndex, onSubmit }: WizardStepProps): ReactElement {
  const styles = useOnboardingStyles();
  const openSheet = useOpenSheet();
  const { height } = useWindowDimensions();
  const { textScale } = useTheme().theme;
  const showsIcon = !useIsKeyboardVisible() && height >= MIN_HEIGHT_FOR_ICON * textScale;
  const { key, fieldName, kind, icon, helpTopic } = WIZARD_STEPS[stepIndex];
  const hours = form.watch('hours');
  const exceedsOneTechnician =
    (parseDecimal(hours.billableHours, Infinity) ?? 0) > BILLABLE_HOURS_RANGE.max;

  // The form revalidates on change only after a submit, and a step is checked without one.
  const { clearErrors } = form;
  const typedText = form.watch(fieldName);
  useEffect(() => clearErrors(), [clearErrors, typedText, hours.technicianCount]);

  function applyWorksheet({ fieldText, technicianCount }: WorksheetResult): void {
    if (technicianCount !== undefined) {
      form.setValue('hours.technicianCount', String(technicianCount));
    }
    form.setValue(fieldName, fieldText, { shouldDirty: true });
  }

  return (
    <>
      <Column isCentered gap="md">
        <Row>
          {WIZARD_STEPS.map((step, index) => (
            <View
              key={step.key}
              style={[
                styles.progressDot,
                index <= stepIndex && styles.reachedProgressDot,
                index === stepIndex && styles.currentProgressDot,
              ]}
            />
          ))}
        </Row>
        {showsIcon && <IconCircle name={icon} size={80} />}
        <AppText variant="heading" align="center" role="heading">
          {t(`wizard.steps.${key}.question`)}
        </AppText>
      </Column>
      <TextField
        control={form.control}
        name={fieldName}
        kind={kind}
        helpTopic={helpTopic}
        label={t(`wizard.steps.${key}.label`)}
        hint={t(`wizard.steps.${key}.hint`)}
        onSubmit={onSubmit}
        testID="wizard-field"
      />
      {key === 'hours' && (exceedsOneTechnician || hours.technicianCount !== '1') && (
        <TextField
          control={form.control}
          name="hours.technicianCount"
          kind="number"
          label={t('worksheet.fields.technicianCount')}
        />
      )}
      {hasWorksheet(key) && (
        <ActionButton
          variant="outline"
          icon="calculator-variant-outline"
          title={t('worksheet.open')}
          onPress={() =>
            openSheet(
              <RateWorksheet
                worksheetKey={key}
                technicianCountText={hours.technicianCount}
                onApply={applyWorksheet}
              />,
            )
          }
        />
      )}
    </>
  );
}
