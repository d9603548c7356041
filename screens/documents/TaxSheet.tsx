import type { ReactElement } from 'react';
import { createNumberField, defaultToZero } from '../../components/forms/fieldSchemas';
import { SingleFieldSheet } from '../../components/sheets/SingleFieldSheet';
import { TAX_PCT_RANGE } from '../../domain/limits';
import { t } from '../../i18n';

interface TaxSheetProps {
  taxPct: number;
  hint?: string;
  onSave: (taxPct: number) => Promise<unknown>;
}

export function TaxSheet({ taxPct, hint, onSave }: TaxSheetProps): ReactElement {
  return (
    <SingleFieldSheet
      title={t('documents.salesTax')}
      label={t('documents.taxPct')}
      kind="percent"
      helpTopic="tax"
      hint={hint}
      schema={defaultToZero(createNumberField(TAX_PCT_RANGE))}
      initialText={String(taxPct)}
      onSave={onSave}
    />
  );
}
