import { accountResources } from './account';
import { commonResources } from './common';
import { errorResources } from './errors';
import { helpResources } from './help';
import { invoiceResources } from './invoices';
import { onboardingResources } from './onboarding';
import { priceBookResources } from './priceBook';
import { quoteResources } from './quotes';
import { settingsResources } from './settings';
import { subscriptionResources } from './subscription';

/** Every string that users see, in US English and in the trade's own words. */
export const en = {
  ...commonResources,
  ...onboardingResources,
  ...priceBookResources,
  ...quoteResources,
  ...invoiceResources,
  ...settingsResources,
  ...accountResources,
  ...subscriptionResources,
  help: helpResources,
  errors: errorResources,
};
