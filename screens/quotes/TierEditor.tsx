import type { ReactElement } from 'react';
import { ActionButton, ButtonRow } from '../../components/buttons/ActionButton';
import { MenuRow } from '../../components/buttons/MenuRow';
import { Panel } from '../../components/Card';
import { createTextField } from '../../components/forms/fieldSchemas';
import { Column } from '../../components/layout/Stacks';
import { ReceiptRows } from '../../components/Receipt';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { SingleFieldSheet } from '../../components/sheets/SingleFieldSheet';
import { TIER_NAMES, type TierName } from '../../domain/entities/documentParts';
import type { Quote } from '../../domain/entities/quote';
import { copyTierLines, updateTier } from '../../domain/quotes/quoteEdits';
import { getOfferedTierNames, priceTier } from '../../domain/quotes/tierPricing';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { buildLineRow } from '../../i18n/documentText';
import { editQuote } from '../../store/thunks/quoteThunks';
import { TotalsRows } from '../documents/TotalsRows';
import { LineCard } from './LineCard';
import { LineSheet } from './LineSheet';
import { useQuoteEdit } from './useQuoteEdit';

export function TierEditor({
  quote,
  tierName,
}: {
  quote: Quote;
  tierName: TierName;
}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const applyEdit = useQuoteEdit(quote.id);
  const { lines, benefitText = '' } = quote.tiers[tierName];
  const pricedTier = priceTier(quote, tierName);
  const feeLines = pricedTier.lines.slice(lines.length);
  const target = { quoteId: quote.id, tierName, isPartsOnlyTax: quote.isPartsOnlyTax };
  const lowerTierNames = getOfferedTierNames(quote).filter(
    name => TIER_NAMES.indexOf(name) < TIER_NAMES.indexOf(tierName),
  );

  function editBenefitText(): void {
    const saveText = (text: string): Promise<void> =>
      dispatch(
        editQuote(quote.id, current =>
          updateTier(current, tierName, { benefitText: text || undefined }),
        ),
      );
    openSheet(
      <SingleFieldSheet
        title={t(`tiers.${tierName}`)}
        label={t('quotes.benefit')}
        hint={t('quotes.benefitHint')}
        schema={createTextField()}
        initialText={benefitText}
        onSave={saveText}
      />,
    );
  }

  return (
    <Column fills gap="sm" testID={`tier-${tierName}`}>
      {lines.map(line => (
        <LineCard
          key={line.id}
          line={line}
          memberDiscountPct={quote.memberDiscountPct}
          {...target}
        />
      ))}
      <ButtonRow>
        <ActionButton
          variant="outline"
          icon="plus"
          title={t('quotes.addRepair')}
          onPress={() => navigation.navigate('TaskPicker', { quoteId: quote.id, tierName })}
          testID="add-repair"
        />
        <ActionButton
          variant="outline"
          title={t('quotes.freeLine')}
          onPress={() => openSheet(<LineSheet {...target} />)}
          testID="add-free-line"
        />
      </ButtonRow>
      {lines.length === 0 ? (
        lowerTierNames.map(sourceName => (
          <ActionButton
            key={sourceName}
            variant="outline"
            icon="content-copy"
            title={t('quotes.copyFrom', { tier: t(`tiers.${sourceName}`) })}
            onPress={() => applyEdit(current => copyTierLines(current, sourceName, tierName))}
          />
        ))
      ) : (
        <>
          <Panel>
            <ReceiptRows rows={feeLines.map(buildLineRow)} />
            <TotalsRows totals={pricedTier} options={quote} />
          </Panel>
          <MenuRow
            icon="comment-text-outline"
            title={t('quotes.benefit')}
            subtitle={benefitText}
            onPress={editBenefitText}
          />
        </>
      )}
    </Column>
  );
}
