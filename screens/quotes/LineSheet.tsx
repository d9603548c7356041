import type { ReactElement } from 'react';
import { z } from 'zod';
import { ActionButton } from '../../components/buttons/ActionButton';
import {
  createNumberField,
  createRequiredTextField,
  defaultToZero,
  formatMoneyInput,
  moneyField,
} from '../../components/forms/fieldSchemas';
import { TextField } from '../../components/forms/TextField';
import { ToggleField } from '../../components/forms/ToggleField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { useCurrentSheet } from '../../components/sheets/sheetContext';
import type { DocumentLine, TierName } from '../../domain/entities/documentParts';
import { MAX_NOTES_LENGTH, QUANTITY_RANGE } from '../../domain/limits';
import { addLines, updateLine } from '../../domain/quotes/quoteEdits';
import { useSheetForm } from '../../hooks/useAppForm';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useNewId } from '../../hooks/useNewId';
import { t } from '../../i18n';
import { editQuote } from '../../store/thunks/quoteThunks';
import { useLineRemoval } from './useLineRemoval';

const lineFormSchema = z.object({
  description: createRequiredTextField(MAX_NOTES_LENGTH),
  unitPriceCents: moneyField,
  qty: createNumberField(QUANTITY_RANGE),
  partsPriceCents: defaultToZero(moneyField),
  allowsMemberDiscount: z.boolean(),
});

const lineWithPartsFormSchema = lineFormSchema.refine(
  line => line.partsPriceCents <= line.unitPriceCents,
  { path: ['partsPriceCents'], message: t('quotes.partsPriceTooHigh') },
);

export interface LineTarget {
  quoteId: string;
  tierName: TierName;
  isPartsOnlyTax: boolean;
}

/** Edits `line` for this quote only. Without a line, adds a free line. */
export function LineSheet({
  line,
  quoteId,
  tierName,
  isPartsOnlyTax,
}: LineTarget & { line?: DocumentLine }): ReactElement {
  const dispatch = useAppDispatch();
  const { closeSheet } = useCurrentSheet();
  const removal = useLineRemoval(quoteId, tierName);
  const newLineId = useNewId();
  const isFreeLine = !line?.taskId && !line?.isDiagnosticFee;
  const asksForPartsPrice = isPartsOnlyTax && !line?.partsCostCents && !line?.isDiagnosticFee;
  const form = useSheetForm({
    schema: asksForPartsPrice ? lineWithPartsFormSchema : lineFormSchema,
    defaultValues: {
      description: line?.description ?? '',
      unitPriceCents: formatMoneyInput(line?.unitPriceCents),
      qty: String(line?.qty ?? 1),
      partsPriceCents: formatMoneyInput(line?.partsPriceCents),
      allowsMemberDiscount: line?.allowsMemberDiscount ?? true,
    },
    onSubmit: (values, changedValues) =>
      dispatch(
        editQuote(quoteId, quote =>
          line
            ? updateLine(quote, tierName, line.id, () => changedValues)
            : addLines(quote, tierName, [{ id: newLineId, ...values }]),
        ),
      ),
  });
  const { control } = form;
  return (
    <FormSheet title={t(line ? 'quotes.editLine' : 'quotes.freeLine')} form={form}>
      <TextField
        control={control}
        name="description"
        kind="multiline"
        label={t('quotes.fields.description')}
        testID="line-description"
      />
      <TextField
        control={control}
        name="unitPriceCents"
        kind="money"
        label={t('quotes.fields.unitPrice')}
        hint={line?.taskId && t('quotes.unitPriceHint')}
        testID="line-price"
      />
      <TextField control={control} name="qty" kind="number" label={t('quotes.fields.qty')} />
      {asksForPartsPrice && (
        <TextField
          control={control}
          name="partsPriceCents"
          kind="money"
          label={t('quotes.fields.partsPrice')}
          placeholder="0"
          helpTopic="partsOnlyTax"
        />
      )}
      {isFreeLine && (
        <ToggleField
          control={control}
          name="allowsMemberDiscount"
          title={t('quotes.fields.allowsMemberDiscount')}
          helpTopic="memberPrice"
        />
      )}
      {line && (
        <ActionButton
          variant="danger"
          title={t('quotes.removeLine')}
          onPress={() => removal.run(line).then(closeSheet)}
        />
      )}
    </FormSheet>
  );
}
