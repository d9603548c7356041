import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { Image, View } from 'react-native';
import appIcon from '../../assets/images/app-icon.png';
import { AppText } from '../../components/AppText';
import { ActionButton, ButtonRow } from '../../components/buttons/ActionButton';
import { FittedText } from '../../components/FittedText';
import { IconCircle } from '../../components/Icon';
import { Screen } from '../../components/layout/Screen';
import { Column, Row } from '../../components/layout/Stacks';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { selectSyncStatus } from '../../store/selectors/appSelectors';
import { selectHasRateInputs } from '../../store/selectors/shopSelectors';
import { useOnboardingStyles } from '../../styles/onboardingStyles';
import { FirstSyncProgress } from '../account/FirstSyncProgress';

const FEATURES = [
  { key: 'rate', icon: 'calculator-variant-outline' },
  { key: 'quote', icon: 'draw-pen' },
  { key: 'offline', icon: 'signal-off' },
] as const;

export function WelcomeScreen(): ReactElement {
  const styles = useOnboardingStyles();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const hasServer = useServices().adapters.apiBaseUrl !== null;
  const hasRateInputs = useAppSelector(selectHasRateInputs);
  const { hasSession, phase, lastSyncedAt } = useAppSelector(selectSyncStatus);

  // On a second device the rates arrive by sync, and the wizard is skipped.
  useEffect(() => {
    if (isFocused && hasRateInputs) {
      navigation.reset({ routes: [{ name: 'Home' }] });
    }
  }, [isFocused, hasRateInputs, navigation]);

  const footer = (
    <>
      <FirstSyncProgress />
      {phase === 'failed' && <Notice tone="warning" message={t('account.syncFailed')} />}
      {!!lastSyncedAt && <Notice message={t('welcome.signedIn')} />}
      <ActionButton
        isLarge
        // Until the first sync ends, new answers could replace rates that are still on their way.
        isDisabled={hasSession && !lastSyncedAt}
        title={t('welcome.start')}
        onPress={() => navigation.navigate('RateWizard')}
        testID="start-wizard"
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={styles.welcome}>
        <Column isCentered gap="xs">
          <Image source={appIcon} style={styles.appIcon} aria-hidden />
          <FittedText variant="display" color="primary" align="center" role="heading">
            {t('common.appName')}
          </FittedText>
          <AppText color="textSecondary" align="center">
            {t('welcome.tagline')}
          </AppText>
        </Column>
        <Column gap="md">
          {FEATURES.map(({ key, icon }) => (
            <Row key={key} gap="md">
              <IconCircle name={icon} />
              <Column fills>
                <AppText>{t(`welcome.features.${key}`)}</AppText>
              </Column>
            </Row>
          ))}
        </Column>
      </View>
      <ButtonRow>
        {hasServer && (
          <ActionButton
            variant="text"
            title={t(hasSession ? 'account.title' : 'account.signIn')}
            onPress={() =>
              hasSession ? navigation.navigate('Account') : navigation.navigate('SignIn')
            }
          />
        )}
        <ActionButton
          variant="text"
          title={t('welcome.restore')}
          onPress={() => navigation.navigate('Backup')}
        />
      </ButtonRow>
    </Screen>
  );
}
