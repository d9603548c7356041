import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ActionButton, ButtonRow } from '../../components/buttons/ActionButton';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { hideToast } from '../../components/toasts/showToast';
import { TIER_NAMES, type TierName } from '../../domain/entities/documentParts';
import type { Quote } from '../../domain/entities/quote';
import { formatMoney } from '../../domain/money';
import { markQuotePresented } from '../../domain/quotes/quoteStatus';
import { priceOfferedTiers } from '../../domain/quotes/tierPricing';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useWindowSize } from '../../hooks/useWindowSize';
import { t } from '../../i18n';
import { selectCustomer } from '../../store/selectors/customerSelectors';
import { selectInvoicesById } from '../../store/selectors/invoiceSelectors';
import { acceptAndInvoiceQuote } from '../../store/thunks/acceptanceThunks';
import { editQuote } from '../../store/thunks/quoteThunks';
import { useQuoteStyles } from '../../styles/quoteStyles';
import { QuoteAdjustmentsCard } from './QuoteAdjustmentsCard';
import { QuoteMenuButton } from './QuoteMenuButton';
import { TemplateChoices } from './TemplateChoices';
import { TierEditor } from './TierEditor';
import { TierTotalsBar } from './TierTotalsBar';

/** Edits a draft, presented or declined quote. Every change is saved at once. */
export function QuoteBuilder({ quote }: { quote: Quote }): ReactElement {
  const styles = useQuoteStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const { isMultiPane } = useWindowSize();
  const customer = useAppSelector(state => selectCustomer(state, quote.customerId));
  const replacedInvoice = useAppSelector(state =>
    quote.replacesInvoiceId ? selectInvoicesById(state).get(quote.replacesInvoiceId) : undefined,
  );
  const offeredTiers = priceOfferedTiers(quote);
  const [selectedTierName, setSelectedTierName] = useState<TierName>(
    offeredTiers[0]?.tierName ?? 'good',
  );

  const presentation = useAction(async () => {
    await dispatch(editQuote(quote.id, markQuotePresented));
    // An Undo for a removed line must not stay on screen in front of the customer.
    hideToast();
    navigation.navigate('Presentation', { quoteId: quote.id });
  });

  function confirmBillNow(): void {
    openSheet(
      <ConfirmSheet
        title={t('quotes.billNowTitle', { amount: formatMoney(offeredTiers[0].totalCents) })}
        message={t('quotes.billNowMessage')}
        confirmTitle={t('quotes.makeInvoice')}
        onConfirm={async () =>
          navigation.replace('Invoice', {
            invoiceId: await dispatch(acceptAndInvoiceQuote(quote.id)),
          })
        }
      />,
    );
  }

  const footer = (
    <ButtonRow>
      {offeredTiers.length === 1 && (
        <ActionButton
          variant="outline"
          title={t('quotes.billNow')}
          onPress={confirmBillNow}
          testID="bill-now"
        />
      )}
      <ActionButton title={t('quotes.present')} onPress={presentation.run} testID="present" />
    </ButtonRow>
  );
  return (
    <Screen
      isWide={isMultiPane}
      header={{
        title: quote.number,
        subtitle: customer?.name,
        action: <QuoteMenuButton quote={quote} />,
      }}
      toolbar={
        <TierTotalsBar
          offeredTiers={offeredTiers}
          selectedTierName={isMultiPane ? undefined : selectedTierName}
          onSelect={setSelectedTierName}
        />
      }
      footer={footer}
    >
      {quote.status === 'declined' && (
        <Notice tone="warning" message={t('quotes.declinedNotice')} />
      )}
      {replacedInvoice && (
        <Notice message={t('quotes.replacesInvoice', { number: replacedInvoice.number })} />
      )}
      <View style={styles.tierColumns}>
        {(isMultiPane ? TIER_NAMES : [selectedTierName]).map(tierName => (
          <TierEditor key={tierName} quote={quote} tierName={tierName} />
        ))}
      </View>
      {offeredTiers.length === 0 && <TemplateChoices quoteId={quote.id} />}
      <QuoteAdjustmentsCard quote={quote} />
    </Screen>
  );
}
