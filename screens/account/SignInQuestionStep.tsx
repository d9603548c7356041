import { type ReactElement, useState } from 'react';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/buttons/ActionButton';
import { RadioRow } from '../../components/buttons/RadioTile';
import { Screen } from '../../components/layout/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useAction } from '../../hooks/useAction';
import { useAppSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import type { SignInPlan, SingletonSource, VerifiedAccount } from '../../services/sync/account';
import { selectSyncState } from '../../store/selectors/appSelectors';

interface SignInQuestionStepProps {
  account: VerifiedAccount;
  plan: SignInPlan;
  /** Receives the plan with the current question answered. */
  onAnswer: (plan: SignInPlan) => Promise<void>;
}

export function SignInQuestionStep({
  account,
  plan,
  onAnswer,
}: SignInQuestionStepProps): ReactElement {
  const previousEmail = useAppSelector(selectSyncState).email ?? '';
  const [singletonSource, setSingletonSource] = useState<SingletonSource>('account');
  const answer = useAction(onAnswer);
  const header = { title: t('account.signIn') };

  if (plan.needsAccountChangeConfirmation) {
    return (
      <Screen
        header={header}
        footer={
          <ActionButton
            title={t('signIn.switchAccount')}
            onPress={() => answer.run({ ...plan, needsAccountChangeConfirmation: false })}
          />
        }
      >
        <StateMessage
          icon="account-switch-outline"
          title={t('signIn.switchTitle')}
          message={t('signIn.switchMessage', { previousEmail, email: account.email })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <ActionButton
          title={t('common.next')}
          onPress={() => answer.run({ ...plan, singletonSource })}
        />
      }
    >
      <AppText variant="heading">{t('signIn.sourceTitle')}</AppText>
      {(['account', 'device'] as const).map(source => (
        <RadioRow
          key={source}
          title={t(`signIn.sources.${source}.title`)}
          subtitle={t(`signIn.sources.${source}.hint`)}
          isSelected={source === singletonSource}
          onPress={() => setSingletonSource(source)}
        />
      ))}
      <AppText variant="secondary">{t('signIn.sourceNote')}</AppText>
    </Screen>
  );
}
