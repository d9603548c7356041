import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/buttons/ActionButton';
import { MenuRow } from '../../components/buttons/MenuRow';
import { RadioRow } from '../../components/buttons/RadioTile';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { Column } from '../../components/layout/Stacks';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { MessageSheet } from '../../components/sheets/MessageSheet';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { StateMessage } from '../../components/StateMessage';
import { PAID_PLANS } from '../../domain/billing/billingService';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { loadPlans } from '../../services/billing/entitlement';
import { selectEntitlement, selectIsReadOnly } from '../../store/selectors/appSelectors';
import { paywallClosed } from '../../store/slices/appSlice';
import { usePurchases } from './usePurchases';
import { useSubscriptionText } from './useSubscriptionText';

/** Lets a waiting edit continue or fail when the screen closes, and closes it after a purchase. */
function usePaywallRequest(): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const canResumeEdit = useAppSelector(
    state => state.app.isPaywallRequested && !selectIsReadOnly(state),
  );
  useEffect(() => {
    if (canResumeEdit && isFocused) {
      navigation.goBack();
    }
  }, [canResumeEdit, isFocused, navigation]);
  useEffect(() => {
    return () => {
      dispatch(paywallClosed());
    };
  }, [dispatch]);
}

/** The paywall, which is also Settings → Subscription. */
export function PaywallScreen(): ReactElement {
  usePaywallRequest();
  const services = useServices();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const statusText = useSubscriptionText();
  const isSubscribed = useAppSelector(state =>
    PAID_PLANS.some(plan => plan === selectEntitlement(state)?.plan),
  );
  const plans = useAsyncResult(useCallback(() => loadPlans(services), [services]));
  const { purchase, restore, notice } = usePurchases();
  const [offerIndex, setOfferIndex] = useState(0);
  const offers = plans.status === 'loaded' && !isSubscribed ? plans.value : [];

  const footer = (notice || offers.length > 0) && (
    <>
      {notice && <Notice {...notice} />}
      {offers.length > 0 && (
        <ActionButton
          title={t('subscription.subscribe')}
          isBusy={purchase.isRunning}
          onPress={() => purchase.run(offers[offerIndex].plan)}
        />
      )}
    </>
  );
  return (
    <Screen header={{ title: t('subscription.title') }} footer={footer}>
      <Column gap="xs">
        {!!statusText && <AppText variant="heading">{statusText}</AppText>}
        <AppText color="textSecondary">
          {t(isSubscribed ? 'subscription.manageHint' : 'subscription.pitch')}
        </AppText>
      </Column>
      {!isSubscribed && plans.status === 'loading' && (
        <ProgressBar label={t('subscription.loadingPlans')} />
      )}
      {!isSubscribed && plans.status === 'failed' && (
        <StateMessage
          icon="store-off-outline"
          title={t('subscription.storeUnavailable')}
          message={t('subscription.storeUnavailableHint')}
          onRetry={plans.retry}
        />
      )}
      <Column gap="sm">
        {offers.map(({ plan, displayPrice }, index) => (
          <RadioRow
            key={plan}
            title={t(`subscription.plans.${plan}.name`)}
            subtitle={t(`subscription.plans.${plan}.period`)}
            amount={displayPrice}
            isSelected={index === offerIndex}
            onPress={() => setOfferIndex(index)}
          />
        ))}
      </Column>
      <AppText variant="secondary">{t('subscription.renewal')}</AppText>
      <Card>
        <MenuRow icon="restore" title={t('subscription.restore')} onPress={restore.run} />
        <MenuRow
          icon="export-variant"
          title={t('subscription.exportData')}
          onPress={() => navigation.navigate('Export')}
        />
        {(['terms', 'privacy'] as const).map(key => (
          <MenuRow
            key={key}
            icon="text-box-outline"
            title={t(`legal.${key}.title`)}
            onPress={() =>
              openSheet(
                <MessageSheet title={t(`legal.${key}.title`)} message={t(`legal.${key}.body`)} />,
              )
            }
          />
        ))}
      </Card>
    </Screen>
  );
}
