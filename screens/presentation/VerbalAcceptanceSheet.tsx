import type { ReactElement } from 'react';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { RadioRow } from '../../components/buttons/RadioTile';
import { createTextField } from '../../components/forms/fieldSchemas';
import { TextField } from '../../components/forms/TextField';
import { FormSheet } from '../../components/sheets/FormSheet';
import { TIER_NAMES } from '../../domain/entities/documentParts';
import type { Quote } from '../../domain/entities/quote';
import { MAX_NOTES_LENGTH } from '../../domain/limits';
import { formatMoney } from '../../domain/money';
import { describeOffer } from '../../domain/quotes/quoteStatus';
import { priceOfferedTiers } from '../../domain/quotes/tierPricing';
import { useSheetForm } from '../../hooks/useAppForm';
import { useAppDispatch } from '../../hooks/useAppStore';
import { t } from '../../i18n';
import { getTierTitle } from '../../i18n/documentText';
import { acceptQuoteVerbally } from '../../store/thunks/acceptanceThunks';

const acceptanceFormSchema = z.object({
  chosenTier: z.string().pipe(z.enum(TIER_NAMES, t('presentation.tierRequired'))),
  note: createTextField(MAX_NOTES_LENGTH),
});

interface VerbalAcceptanceSheetProps {
  quote: Quote;
  terms: string;
  onAccepted: () => void;
}

export function VerbalAcceptanceSheet({
  quote,
  terms,
  onAccepted,
}: VerbalAcceptanceSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const tiers = priceOfferedTiers(quote);
  const form = useSheetForm({
    schema: acceptanceFormSchema,
    // Acceptance is final, so no tier is preselected when there is a choice.
    defaultValues: { chosenTier: tiers.length === 1 ? tiers[0].tierName : '', note: '' },
    onSubmit: ({ chosenTier, note }) =>
      dispatch(acceptQuoteVerbally(describeOffer(quote, chosenTier, terms), note)).then(onAccepted),
  });
  const selectedTier = form.watch('chosenTier');
  const tierError = form.formState.errors.chosenTier?.message;
  return (
    <FormSheet
      title={t('presentation.saidYes')}
      form={form}
      submitTitle={t('presentation.markAccepted')}
    >
      <AppText variant="label" color={tierError ? 'error' : 'text'} aria-live="polite">
        {tierError ?? t('presentation.whichTier')}
      </AppText>
      {tiers.map(({ tierName, totalCents }) => (
        <RadioRow
          key={tierName}
          title={getTierTitle(quote, tierName)}
          amount={formatMoney(totalCents)}
          isSelected={tierName === selectedTier}
          onPress={() => form.setValue('chosenTier', tierName, { shouldValidate: true })}
        />
      ))}
      <TextField
        control={form.control}
        name="note"
        label={t('common.optionalNote')}
        hint={t('presentation.noteHint')}
      />
    </FormSheet>
  );
}
