import type { ReactElement } from 'react';
import { MenuRow } from '../../components/buttons/MenuRow';
import { Card } from '../../components/Card';
import {
  createNumberField,
  formatMoneyInput,
  moneyField,
} from '../../components/forms/fieldSchemas';
import { ToggleRow } from '../../components/forms/ToggleRow';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { SingleFieldSheet } from '../../components/sheets/SingleFieldSheet';
import { showErrorToast } from '../../components/toasts/showToast';
import type { Settings } from '../../domain/entities/shop';
import { MEMBER_DISCOUNT_PCT_RANGE } from '../../domain/limits';
import { calculateMemberMarginPct } from '../../domain/margins/breakEven';
import { formatCompactMoney, formatMoney } from '../../domain/money';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { selectSettings, selectShopRates } from '../../store/selectors/shopSelectors';
import { updateSettings } from '../../store/thunks/shopThunks';
import { TaxSheet } from '../documents/TaxSheet';

export function PricingCard(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const settings = useAppSelector(selectSettings);
  const { hourlyRateCents, profitPct } = useAppSelector(selectShopRates);
  const saveSettings = (changes: Partial<Settings>): Promise<void> =>
    dispatch(updateSettings(changes));
  const marginPct = calculateMemberMarginPct(profitPct, settings.memberDiscountPct);
  const memberSummary = t(marginPct < 0 ? 'settings.memberLoss' : 'settings.memberMargin', {
    discountPct: settings.memberDiscountPct,
    marginPct: Math.abs(marginPct),
  });

  function editDiagnosticFee(): void {
    openSheet(
      <SingleFieldSheet
        title={t('quotes.diagnosticFee')}
        label={t('invoices.amount')}
        kind="money"
        helpTopic="diagnosticFee"
        hint={t('settings.newQuotesOnly')}
        schema={moneyField}
        initialText={formatMoneyInput(settings.diagnosticFeeCents)}
        onSave={diagnosticFeeCents => saveSettings({ diagnosticFeeCents })}
      />,
    );
  }

  function editMemberDiscount(): void {
    openSheet(
      <SingleFieldSheet
        title={t('settings.memberDiscount')}
        label={t('discount.percent')}
        kind="percent"
        helpTopic="memberMargin"
        hint={t('settings.newQuotesOnly')}
        schema={createNumberField(MEMBER_DISCOUNT_PCT_RANGE)}
        initialText={String(settings.memberDiscountPct)}
        onSave={memberDiscountPct => saveSettings({ memberDiscountPct })}
      />,
    );
  }

  function editDefaultTax(): void {
    openSheet(
      <TaxSheet
        taxPct={settings.defaultTaxPct}
        hint={t('settings.newQuotesOnly')}
        onSave={defaultTaxPct => saveSettings({ defaultTaxPct })}
      />,
    );
  }

  return (
    <Card title={t('settings.pricing')} icon="tag-outline">
      <MenuRow
        title={t('wizard.title')}
        subtitle={t('priceBook.rateSummary', { rate: formatMoney(hourlyRateCents) })}
        onPress={() => navigation.navigate('RateWizard')}
      />
      <MenuRow title={t('templates.title')} onPress={() => navigation.navigate('Templates')} />
      <MenuRow
        title={t('quotes.diagnosticFee')}
        subtitle={formatCompactMoney(settings.diagnosticFeeCents)}
        helpTopic="diagnosticFee"
        onPress={editDiagnosticFee}
        testID="default-diagnostic-fee"
      />
      <MenuRow
        title={t('settings.memberDiscount')}
        subtitle={memberSummary}
        helpTopic="memberMargin"
        onPress={editMemberDiscount}
      />
      <MenuRow
        title={t('settings.defaultTax')}
        subtitle={`${settings.defaultTaxPct}%`}
        helpTopic="tax"
        onPress={editDefaultTax}
      />
      <ToggleRow
        title={t('settings.partsOnlyTax')}
        helpTopic="partsOnlyTax"
        isOn={settings.isPartsOnlyTax}
        onChange={isPartsOnlyTax => saveSettings({ isPartsOnlyTax }).catch(showErrorToast)}
      />
    </Card>
  );
}
