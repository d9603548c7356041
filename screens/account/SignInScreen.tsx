import { type ReactElement, useState } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import {
  completeSignIn,
  planSignIn,
  type SignInPlan,
  type VerifiedAccount,
} from '../../services/sync/account';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignInQuestionStep } from './SignInQuestionStep';

type SignInState =
  | { step: 'email' }
  | { step: 'code'; email: string }
  | { step: 'questions'; account: VerifiedAccount; plan: SignInPlan };

/** Email, then the emailed code, then any question that joining the account raises. */
export function SignInScreen(): ReactElement {
  const services = useServices();
  const navigation = useAppNavigation();
  const [state, setState] = useState<SignInState>({ step: 'email' });

  async function continueSignIn(account: VerifiedAccount, plan: SignInPlan): Promise<void> {
    if (plan.needsAccountChangeConfirmation || !plan.singletonSource) {
      setState({ step: 'questions', account, plan });
      return;
    }
    await completeSignIn(services, account, plan.singletonSource);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  switch (state.step) {
    case 'email':
      return <EmailStep onCodeSent={email => setState({ step: 'code', email })} />;
    case 'code':
      return (
        <CodeStep
          email={state.email}
          onVerified={account => continueSignIn(account, planSignIn(services, account))}
          onChangeEmail={() => setState({ step: 'email' })}
        />
      );
    case 'questions':
      return (
        <SignInQuestionStep
          account={state.account}
          plan={state.plan}
          onAnswer={plan => continueSignIn(state.account, plan)}
        />
      );
  }
}
