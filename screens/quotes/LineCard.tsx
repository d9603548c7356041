import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppText } from '../../components/AppText';
import { IconAction } from '../../components/buttons/IconAction';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/layout/Stacks';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import type { DocumentLine } from '../../domain/entities/documentParts';
import { formatMoney, formatNumber } from '../../domain/money';
import { calculateLineTotalCents } from '../../domain/pricing';
import { stepLineQuantity } from '../../domain/quotes/quoteEdits';
import { applyMemberPricing } from '../../domain/quotes/tierPricing';
import { t } from '../../i18n';
import { useQuoteStyles } from '../../styles/quoteStyles';
import { useSurfaceStyles } from '../../styles/surfaceStyles';
import { LineSheet, type LineTarget } from './LineSheet';
import { useLineRemoval } from './useLineRemoval';
import { useQuoteEdit } from './useQuoteEdit';

interface LineCardProps extends LineTarget {
  line: DocumentLine;
  memberDiscountPct?: number;
}

function EditableLine({ line, memberDiscountPct, ...target }: LineCardProps): ReactElement {
  const surfaceStyles = useSurfaceStyles();
  const styles = useQuoteStyles();
  const openSheet = useOpenSheet();
  const applyEdit = useQuoteEdit(target.quoteId);
  const removal = useLineRemoval(target.quoteId, target.tierName);
  const { description: name, qty } = line;
  const { unitPriceCents } = applyMemberPricing(line, memberDiscountPct);
  const stepQuantity = (step: 1 | -1): void =>
    applyEdit(quote => stepLineQuantity(quote, target.tierName, line.id, step));
  return (
    <View style={[surfaceStyles.card, styles.lineCard]} testID="line-card">
      <Touchable
        aria-label={t('common.editItem', { name })}
        onPress={() => openSheet(<LineSheet line={line} {...target} />)}
        style={styles.lineTitle}
      >
        <Column fills>
          <AppText variant="strong" numberOfLines={6}>
            {name}
          </AppText>
        </Column>
        <Icon name="pencil-outline" size={20} color="border" />
      </Touchable>
      <View style={styles.lineControls}>
        <View style={styles.stepper}>
          {qty > 1 ? (
            <IconAction
              icon="minus"
              label={t('quotes.decreaseQuantity', { name })}
              onPress={() => stepQuantity(-1)}
            />
          ) : (
            <IconAction
              icon="trash-can-outline"
              label={t('quotes.removeItem', { name })}
              onPress={() => removal.run(line)}
            />
          )}
          <AppText variant="strong" align="center" style={styles.stepperValue}>
            {formatNumber(qty)}
          </AppText>
          <IconAction
            icon="plus"
            label={t('quotes.increaseQuantity', { name })}
            onPress={() => stepQuantity(1)}
          />
        </View>
        <View style={styles.lineAmounts}>
          <AppText variant="amount" color="primary">
            {formatMoney(calculateLineTotalCents(qty, unitPriceCents))}
          </AppText>
          {qty !== 1 && (
            <AppText variant="caption" color="textSecondary">
              {t('quotes.unitPrice', { amount: formatMoney(unitPriceCents) })}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}

/** Every save re-reads the quote from storage, so lines are compared by value. */
export const LineCard = memo(
  EditableLine,
  ({ line: previousLine, ...previousProps }, { line, ...props }) =>
    shallowEqual(previousLine, line) && shallowEqual(previousProps, props),
);
