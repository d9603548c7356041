import { isQuoteAccepted } from '../../domain/entities/quote';
import { ValidationError } from '../../domain/errors';
import { createFeeOnlyQuote } from '../../domain/quotes/quoteCreation';
import {
  assertOfferUnchanged,
  markQuoteDeclined,
  type PresentedOffer,
} from '../../domain/quotes/quoteStatus';
import { getOfferedTierNames } from '../../domain/quotes/tierPricing';
import { buildSignatureSvg, type SignatureStroke } from '../../domain/signature';
import { encodeTextAsBase64 } from '../../domain/textEncoding';
import type { AppThunk } from '../createStore';
import { selectSettings } from '../selectors/shopSelectors';
import { applyQuoteEdit, insertInvoice, insertQuote, saveAcceptance } from './quoteOperations';
import { saveImage } from './saveImage';
import { type EditContext, runUserEdit } from './userEdit';

export function acceptQuoteWithSignature(
  offer: PresentedOffer,
  strokes: SignatureStroke[],
): AppThunk {
  return runUserEdit(async context => {
    const quote = await context.transaction.getEntity('quote', offer.quoteId);
    assertOfferUnchanged(quote, offer);
    const base64 = encodeTextAsBase64(buildSignatureSvg(strokes));
    const signatureUri = await saveImage(context, { base64, extension: 'svg' });
    await saveAcceptance(context, quote, {
      ...offer,
      proof: { acceptMethod: 'signature', signatureUri },
    });
  });
}

export function acceptQuoteVerbally(offer: PresentedOffer, verbalNote: string): AppThunk {
  return runUserEdit(async context => {
    const quote = await context.transaction.getEntity('quote', offer.quoteId);
    assertOfferUnchanged(quote, offer);
    await saveAcceptance(context, quote, {
      ...offer,
      proof: { acceptMethod: 'verbal', verbalNote: verbalNote || undefined },
    });
  });
}

async function acceptAndInvoice(context: EditContext, quoteId: string): Promise<string> {
  const quote = await context.transaction.getEntity('quote', quoteId);
  if (isQuoteAccepted(quote)) {
    return insertInvoice(context, quote);
  }
  const [chosenTier = 'good', ...otherTierNames] = getOfferedTierNames(quote);
  if (otherTierNames.length > 0) {
    throw new ValidationError(
      'quoteHasSeveralTiers',
      `quote ${quoteId} must have exactly one tier with lines`,
    );
  }
  return insertInvoice(
    context,
    await saveAcceptance(context, quote, { chosenTier, proof: { acceptMethod: 'verbal' } }),
  );
}

/** Accepts a one-tier quote as a verbal yes and invoices it. Resolves to the invoice's id. */
export function acceptAndInvoiceQuote(quoteId: string): AppThunk<string> {
  return runUserEdit(context => acceptAndInvoice(context, quoteId));
}

/** Declines the quote, and invoices a second one for the fee alone. Resolves to the invoice's id. */
export function invoiceDiagnosticFee(quoteId: string, feeQuoteId: string): AppThunk<string> {
  return runUserEdit(async context => {
    await applyQuoteEdit(context, quoteId, markQuoteDeclined);
    const source = await context.transaction.getEntity('quote', quoteId);
    await insertQuote(context, feeQuoteId, identity =>
      createFeeOnlyQuote(identity, source, selectSettings(context.state)),
    );
    return acceptAndInvoice(context, feeQuoteId);
  });
}
