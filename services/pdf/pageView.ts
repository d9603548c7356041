import { formatLocalDate } from '../../domain/dates';
import type { CustomerContact } from '../../domain/entities/customer';
import type { Acceptance, DocumentHeader } from '../../domain/entities/documentParts';
import type { BusinessProfile } from '../../domain/entities/shop';
import { t } from '../../i18n';
import { describeAcceptance, describeEquipment } from '../../i18n/documentText';

/** What a PDF needs besides its quote or invoice. */
export interface PageContext {
  profile: BusinessProfile;
  logoDataUri?: string;
  signatureDataUri?: string;
  needsCssPageMargins: boolean;
}

interface PageContent {
  document: DocumentHeader;
  title: string;
  localDate: string;
  customerHeading: string;
  customer?: CustomerContact;
  terms: string;
  paymentInstructions?: string;
  acceptance?: Acceptance;
}

/** The values of PAGE_TEMPLATE, which quotes and invoices share. */
export function buildPageView(content: PageContent, context: PageContext): object {
  const { document, customer, acceptance } = content;
  const { profile, ...images } = context;
  const { jobDetails } = document;
  return {
    ...images,
    title: content.title,
    number: document.number,
    date: formatLocalDate(content.localDate),
    businessName: profile.name,
    businessLines: [
      profile.address,
      [profile.phone, profile.email].filter(Boolean).join(' · '),
      profile.licenseNo && `${t('pdf.license')} ${profile.licenseNo}`,
    ].filter(Boolean),
    parties: [
      {
        heading: content.customerHeading,
        texts: [customer?.name, customer?.address, customer?.phone, customer?.email],
      },
      { heading: t('job.address'), texts: [jobDetails?.address] },
      { heading: t('job.equipment'), texts: [describeEquipment(jobDetails)] },
    ]
      .map(({ heading, texts }) => ({ heading, textLines: texts.filter(Boolean) }))
      .filter(party => party.textLines.length > 0),
    textSections: [
      { heading: t('pdf.notes'), text: jobDetails?.customerNotes },
      { heading: t('pdf.howToPay'), text: content.paymentInstructions },
      { heading: t('documents.terms'), text: content.terms, className: 'terms' },
    ].filter(section => section.text),
    acceptance: acceptance && {
      heading: t('pdf.approval'),
      textLines: [
        acceptance.customerSnapshot.name,
        describeAcceptance(acceptance),
        acceptance.verbalNote,
      ].filter(Boolean),
    },
    footer: profile.pdfFooter,
  };
}
