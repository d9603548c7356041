import type { ReactElement } from 'react';
import { z } from 'zod';
import { ActionButton } from '../../components/buttons/ActionButton';
import { ChipGroup } from '../../components/buttons/ChipGroup';
import {
  createNumberField,
  createTextField,
  formatMoneyInput,
  moneyField,
} from '../../components/forms/fieldSchemas';
import { TextField } from '../../components/forms/TextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useCurrentSheet } from '../../components/sheets/sheetContext';
import type { Discount } from '../../domain/entities/documentParts';
import type { Quote } from '../../domain/entities/quote';
import { DISCOUNT_PCT_RANGE } from '../../domain/limits';
import { useAction } from '../../hooks/useAction';
import { useSheetForm } from '../../hooks/useAppForm';
import { useAppDispatch } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { editQuote } from '../../store/thunks/quoteThunks';

const DISCOUNT_KINDS = ['amount', 'percent', 'diagnosticFee'] as const;

const labelField = createTextField().transform(label => label || t('discount.title'));

/** The form keeps the text of every kind's field, but only the selected kind's is validated. */
const discountFormSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('amount'), label: labelField, amountCents: moneyField }),
  z.object({
    kind: z.literal('percent'),
    label: labelField,
    pct: createNumberField(DISCOUNT_PCT_RANGE),
  }),
  z.object({
    kind: z.literal('diagnosticFee'),
    label: z.string().transform((): string => t('discount.feeWaived')),
  }),
]);

function buildFormValues(discount: Discount | undefined): z.input<typeof discountFormSchema> {
  const texts = {
    amountCents: discount?.kind === 'amount' ? formatMoneyInput(discount.amountCents) : '',
    pct: discount?.kind === 'percent' ? String(discount.pct) : '',
    label: discount && discount.kind !== 'diagnosticFee' ? discount.label : '',
  };
  return { kind: discount?.kind ?? 'amount', ...texts };
}

export function DiscountSheet({ quote }: { quote: Quote }): ReactElement {
  const dispatch = useAppDispatch();
  const { closeSheet } = useCurrentSheet();
  const kinds = DISCOUNT_KINDS.filter(
    kind =>
      kind !== 'diagnosticFee' ||
      quote.diagnosticFeeCents !== undefined ||
      quote.discount?.kind === kind,
  );
  const saveDiscount = (discount: Discount | undefined): Promise<void> =>
    dispatch(editQuote(quote.id, current => ({ ...current, discount })));
  const removal = useAction(() => saveDiscount(undefined).then(closeSheet));
  const form = useSheetForm({
    schema: discountFormSchema,
    defaultValues: buildFormValues(quote.discount),
    onSubmit: discount => saveDiscount(discount),
  });
  const { control } = form;
  const selectedKind = form.watch('kind');
  return (
    <FormSheet title={t('discount.title')} form={form}>
      <ChipGroup
        label={t('discount.kind')}
        values={kinds}
        selectedValue={selectedKind}
        getTitle={kind => t(`discount.kinds.${kind}`)}
        onSelect={kind => form.setValue('kind', kind, { shouldDirty: true })}
      />
      {selectedKind === 'amount' && (
        <TextField control={control} name="amountCents" kind="money" label={t('discount.amount')} />
      )}
      {selectedKind === 'percent' && (
        <TextField control={control} name="pct" kind="percent" label={t('discount.percent')} />
      )}
      {selectedKind !== 'diagnosticFee' && (
        <TextField
          control={control}
          name="label"
          label={t('discount.label')}
          placeholder={t('discount.title')}
          hint={t('discount.labelHint')}
        />
      )}
      {quote.discount && (
        <ActionButton variant="danger" title={t('discount.remove')} onPress={removal.run} />
      )}
    </FormSheet>
  );
}
