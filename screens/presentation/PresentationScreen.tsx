import type { StaticScreenProps } from '@react-navigation/native';
import { useTheme } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Card } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import type { Quote } from '../../domain/entities/quote';
import { priceOfferedTiers } from '../../domain/quotes/tierPricing';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useWindowSize } from '../../hooks/useWindowSize';
import { t } from '../../i18n';
import { selectBusinessProfile } from '../../store/selectors/shopSelectors';
import { usePresentationStyles } from '../../styles/presentationStyles';
import { DocumentLoader } from '../documents/DocumentLoader';
import { JobDetailsCard } from '../documents/JobDetailsCard';
import { OptionCard } from './OptionCard';
import { TierBanner } from './TierBanner';
import { VerbalAcceptanceSheet } from './VerbalAcceptanceSheet';

/** The narrowest readable column at normal text size. */
const MIN_COLUMN_WIDTH = 170;

function Presentation({ quote }: { quote: Quote }): ReactElement {
  const styles = usePresentationStyles();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const { isMultiPane, isLandscape, isShort } = useWindowSize();
  const { width } = useWindowDimensions();
  const { textScale } = useTheme().theme;
  const profile = useAppSelector(selectBusinessProfile);
  const choices = priceOfferedTiers(quote).map(tier => ({
    quote,
    tier,
    onChoose: () =>
      navigation.navigate('Signature', { quoteId: quote.id, tierName: tier.tierName }),
  }));
  const columnsFit =
    (isMultiPane || isLandscape) && width / choices.length >= MIN_COLUMN_WIDTH * textScale;
  const hasColumns = columnsFit || choices.length === 1;

  function askWhichTier(): void {
    openSheet(
      <VerbalAcceptanceSheet
        quote={quote}
        terms={profile.terms}
        onAccepted={() => navigation.popTo('Quote', { quoteId: quote.id })}
      />,
    );
  }

  const verbalButton = (
    <ActionButton
      variant="text"
      icon="phone-check-outline"
      title={t('presentation.saidYes')}
      onPress={askWhichTier}
      testID="said-yes"
    />
  );
  return (
    <Screen
      isWide={choices.length > 1}
      header={{ title: t('presentation.title', { count: choices.length }), subtitle: profile.name }}
      footer={!isShort && verbalButton}
    >
      {!hasColumns && (
        <View style={styles.tileRow}>
          {choices.map(choice => (
            <TierBanner key={choice.tier.tierName} isTile {...choice} />
          ))}
        </View>
      )}
      {!hasColumns && (
        <AppText variant="secondary" align="center">
          {t('presentation.instruction')}
        </AppText>
      )}
      <View style={hasColumns ? styles.columns : styles.stackedCards}>
        {choices.map(choice => (
          <OptionCard key={choice.tier.tierName} isColumn={hasColumns} {...choice} />
        ))}
      </View>
      <JobDetailsCard jobDetails={quote.jobDetails} />
      {!!profile.terms && (
        <Card title={t('documents.terms')}>
          <AppText variant="secondary">{profile.terms}</AppText>
        </Card>
      )}
      {isShort && verbalButton}
    </Screen>
  );
}

/** Faces the customer, so it never shows hours, cost or margin. */
export function PresentationScreen({
  route,
}: StaticScreenProps<{ quoteId: string }>): ReactElement {
  return (
    <DocumentLoader entityType="quote" id={route.params.quoteId}>
      {quote => <Presentation quote={quote} />}
    </DocumentLoader>
  );
}
