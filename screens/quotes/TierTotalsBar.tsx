import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadioTile } from '../../components/buttons/RadioTile';
import { FittedText } from '../../components/FittedText';
import { TIER_NAMES, type TierName } from '../../domain/entities/documentParts';
import { formatMoney } from '../../domain/money';
import type { PricedTier } from '../../domain/quotes/tierPricing';
import { t } from '../../i18n';
import { useQuoteStyles } from '../../styles/quoteStyles';

interface TierTotalsBarProps {
  offeredTiers: readonly PricedTier[];
  /** Undefined when all tiers are on screen. The tiles are then column headings, not controls. */
  selectedTierName?: TierName;
  onSelect: (tierName: TierName) => void;
}

/** Keeps the three totals in view while the lines scroll. */
export function TierTotalsBar({
  offeredTiers,
  selectedTierName,
  onSelect,
}: TierTotalsBarProps): ReactElement {
  const styles = useQuoteStyles();
  const totalTexts = TIER_NAMES.map(tierName => {
    const tier = offeredTiers.find(candidate => candidate.tierName === tierName);
    return tier ? formatMoney(tier.totalCents) : t('common.noValue');
  });
  const characterCount = Math.max(...totalTexts.map(text => text.length));
  return (
    <View style={styles.tierColumns}>
      {TIER_NAMES.map((tierName, tierIndex) => {
        const content = (
          <>
            <FittedText variant="label" color="textSecondary" align="center">
              {t(`tiers.${tierName}`)}
            </FittedText>
            <FittedText
              variant="amount"
              color="primary"
              align="center"
              characterCount={characterCount}
              testID={`tier-total-${tierName}`}
            >
              {totalTexts[tierIndex]}
            </FittedText>
          </>
        );
        return selectedTierName ? (
          <RadioTile
            key={tierName}
            isSelected={tierName === selectedTierName}
            onPress={() => onSelect(tierName)}
            style={styles.tierTile}
          >
            {content}
          </RadioTile>
        ) : (
          <View key={tierName} accessible style={[styles.tierTile, styles.tierHeading]}>
            {content}
          </View>
        );
      })}
    </View>
  );
}
