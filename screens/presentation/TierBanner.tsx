import type { ReactElement } from 'react';
import { Touchable } from '../../components/buttons/Touchable';
import { FittedText } from '../../components/FittedText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout/Stacks';
import { TIER_NAMES } from '../../domain/entities/documentParts';
import type { Quote } from '../../domain/entities/quote';
import { formatCompactMoney, formatMoney } from '../../domain/money';
import { type PricedTier, priceOfferedTiers } from '../../domain/quotes/tierPricing';
import { getTierTitle } from '../../i18n/documentText';
import { usePresentationStyles } from '../../styles/presentationStyles';

export interface TierChoiceProps {
  quote: Quote;
  tier: PricedTier;
  onChoose: () => void;
}

/** A tier's stars, name and total in large type: a tile of its own, or the top of a column. */
export function TierBanner({
  quote,
  tier,
  onChoose,
  isTile,
}: TierChoiceProps & { isTile?: boolean }): ReactElement {
  const styles = usePresentationStyles();
  const tiers = priceOfferedTiers(quote);
  const formatTotal = tiers.every(({ totalCents }) => totalCents % 100 === 0)
    ? formatCompactMoney
    : formatMoney;
  const titleLength = Math.max(
    ...tiers.map(({ tierName }) => getTierTitle(quote, tierName).length),
  );
  const totalLength = Math.max(...tiers.map(({ totalCents }) => formatTotal(totalCents).length));
  const starCount = tiers.length > 1 ? TIER_NAMES.indexOf(tier.tierName) + 1 : 0;
  return (
    <Touchable
      onPress={onChoose}
      style={[styles.banner, isTile && styles.tile]}
      pressedStyle={styles.pressedBanner}
      testID="tier-banner"
    >
      <Row gap="none">
        {Array.from({ length: starCount }, (_, index) => (
          <Icon key={index} name="star" size={18} color="onPrimary" />
        ))}
      </Row>
      <FittedText variant="heading" color="onPrimary" align="center" characterCount={titleLength}>
        {getTierTitle(quote, tier.tierName)}
      </FittedText>
      <FittedText variant="display" color="onPrimary" align="center" characterCount={totalLength}>
        {formatTotal(tier.totalCents)}
      </FittedText>
    </Touchable>
  );
}
