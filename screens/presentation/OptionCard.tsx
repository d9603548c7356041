import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout/Stacks';
import { DashedRule } from '../../components/Receipt';
import { formatNumber } from '../../domain/money';
import { getOfferedTierNames } from '../../domain/quotes/tierPricing';
import { t } from '../../i18n';
import { getTierTitle } from '../../i18n/documentText';
import { usePresentationStyles } from '../../styles/presentationStyles';
import { useSurfaceStyles } from '../../styles/surfaceStyles';
import { TotalsRows } from '../documents/TotalsRows';
import { TierBanner, type TierChoiceProps } from './TierBanner';

/** What one tier includes. As a column it starts with the tier's banner. */
export function OptionCard({
  isColumn,
  ...choice
}: TierChoiceProps & { isColumn: boolean }): ReactElement {
  const { quote, tier, onChoose } = choice;
  const surfaceStyles = useSurfaceStyles();
  const styles = usePresentationStyles();
  const title = getTierTitle(quote, tier.tierName);
  const hasAlternatives = getOfferedTierNames(quote).length > 1;
  return (
    <View style={[surfaceStyles.card, styles.optionCard, isColumn && styles.optionColumn]}>
      {isColumn && <TierBanner {...choice} />}
      <View style={styles.optionBody}>
        {!isColumn && (
          <AppText variant="title" color="primary" role="heading">
            {title}
          </AppText>
        )}
        {!!tier.benefitText && <AppText variant="strong">{tier.benefitText}</AppText>}
        {tier.lines.map(({ id, description, qty }) => (
          <Row key={id}>
            <Icon name="check-circle" size={20} color="success" />
            <Column fills>
              <AppText>{qty === 1 ? description : `${description} × ${formatNumber(qty)}`}</AppText>
            </Column>
          </Row>
        ))}
        <View style={styles.optionFooter}>
          <DashedRule />
          <TotalsRows totals={tier} options={quote} />
          <ActionButton
            variant="outline"
            title={
              hasAlternatives
                ? t('presentation.choose', { tier: title })
                : t('presentation.approve')
            }
            onPress={onChoose}
          />
        </View>
      </View>
    </View>
  );
}
