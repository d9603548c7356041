import type { ReactElement } from 'react';
import { MenuRow } from '../../components/buttons/MenuRow';
import { Card } from '../../components/Card';
import { Panes } from '../../components/layout/Stacks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { selectSyncState } from '../../store/selectors/appSelectors';
import { selectBusinessProfile } from '../../store/selectors/shopSelectors';
import { FilesCard } from '../files/FilesCard';
import { TabScreen } from '../home/TabScreen';
import { useSubscriptionText } from '../subscription/useSubscriptionText';
import { DisplayCard } from './DisplayCard';
import { PricingCard } from './PricingCard';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const hasServer = useServices().adapters.apiBaseUrl !== null;
  const profile = useAppSelector(selectBusinessProfile);
  const { isSignedIn, email } = useAppSelector(selectSyncState);
  const subscriptionText = useSubscriptionText();
  const firstPane = (
    <>
      <Card title={t('settings.business')} icon="storefront-outline">
        <MenuRow
          title={t('profile.title')}
          subtitle={profile.name || t('profile.emptyHint')}
          onPress={() => navigation.navigate('BusinessProfile')}
          testID="business-profile"
        />
        <MenuRow title={t('customers.title')} onPress={() => navigation.navigate('Customers')} />
        <MenuRow title={t('reports.title')} onPress={() => navigation.navigate('SalesReport')} />
      </Card>
      <PricingCard />
    </>
  );
  const secondPane = (
    <>
      <FilesCard />
      <Card title={t('settings.plan')} icon="account-circle-outline">
        {hasServer && (
          <MenuRow
            title={t('account.title')}
            subtitle={isSignedIn ? email : t('account.signedOutHint')}
            onPress={() => navigation.navigate('Account')}
          />
        )}
        <MenuRow
          title={t('subscription.title')}
          subtitle={subscriptionText}
          onPress={() => navigation.navigate('Paywall')}
        />
      </Card>
      <DisplayCard />
    </>
  );
  return (
    <TabScreen tabName="Settings" scrolls>
      <Panes first={firstPane} second={secondPane} />
    </TabScreen>
  );
}
