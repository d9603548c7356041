import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { MenuRow } from '../../components/buttons/MenuRow';
import { Card } from '../../components/Card';
import { Panes } from '../../components/layout/Stacks';
import { Notice } from '../../components/Notice';
import { DashedRule, ReceiptAmount, ReceiptRow } from '../../components/Receipt';
import type { RateInputs } from '../../domain/entities/shop';
import { formatCompactMoney, formatMoney, formatNumber } from '../../domain/money';
import { calculateHourlyRate, calculateTaskPriceCents } from '../../domain/pricing';
import { getStarterTask } from '../../domain/starterTasks';
import { useAppSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { selectTasksById } from '../../store/selectors/taskSelectors';
import { WIZARD_STEPS } from './wizardForm';

const SAMPLE_TASKS = [
  'Replace dual run capacitor, up to 50 MFD',
  'Replace hot surface igniter',
  'Replace PSC blower motor, up to 1/2 HP',
].map(getStarterTask);

interface RateResultProps {
  inputs: Omit<RateInputs, 'id'>;
  onEditStep: (stepIndex: number) => void;
}

/** The hourly rate, how it was reached, and three prices that follow from it. */
export function RateResult({ inputs, onEditStep }: RateResultProps): ReactElement {
  const tasksById = useAppSelector(selectTasksById);
  const { costPerHourCents, profitPerHourCents, hourlyRateCents } = calculateHourlyRate(inputs);
  const rates = { hourlyRateCents, partsMarkupPct: inputs.partsMarkupPct };
  const answers = {
    pay: formatCompactMoney(inputs.techPayYearCents),
    overhead: formatCompactMoney(inputs.overheadYearCents),
    hours: formatNumber(inputs.billableHours),
    profit: `${inputs.profitPct}%`,
    markup: `${inputs.partsMarkupPct}%`,
  };
  const rateCards = (
    <>
      <Card>
        <ReceiptAmount
          label={t('wizard.yourRate')}
          amount={formatMoney(hourlyRateCents)}
          testID="hourly-rate"
        />
        <DashedRule />
        <ReceiptRow label={t('wizard.costPerHour')} amount={formatMoney(costPerHourCents)} />
        <AppText variant="secondary">{t('wizard.costFormula', answers)}</AppText>
        <ReceiptRow label={t('wizard.profitAdded')} amount={formatMoney(profitPerHourCents)} />
        <AppText variant="secondary">{t('wizard.profitFormula', answers)}</AppText>
        <DashedRule />
        <ReceiptRow isTotal label={t('wizard.finalRate')} amount={formatMoney(hourlyRateCents)} />
      </Card>
      <Card title={t('wizard.samplePrices')} icon="book-open-variant-outline">
        {SAMPLE_TASKS.map(sample => tasksById.get(sample.id) ?? sample).map(task => (
          <ReceiptRow
            key={task.id}
            label={task.name}
            amount={formatCompactMoney(calculateTaskPriceCents(task, rates))}
          />
        ))}
        <Notice message={t('wizard.startingPoints')} />
      </Card>
    </>
  );
  const answersCard = (
    <Card title={t('wizard.yourAnswers')} icon="pencil-outline">
      {inputs.technicianCount > 1 && (
        <Notice message={t('wizard.perTechnician', { technicianCount: inputs.technicianCount })} />
      )}
      {WIZARD_STEPS.map(({ key }, stepIndex) => (
        <MenuRow
          key={key}
          title={t(`wizard.steps.${key}.label`)}
          subtitle={answers[key]}
          onPress={() => onEditStep(stepIndex)}
        />
      ))}
    </Card>
  );
  return <Panes first={rateCards} second={answersCard} />;
}
