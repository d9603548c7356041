import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { ActionButton } from '../../components/buttons/ActionButton';
import { Screen } from '../../components/layout/Screen';
import { LoadingRows, StateMessage } from '../../components/StateMessage';
import type { Invoice } from '../../domain/entities/invoice';
import type { Quote } from '../../domain/entities/quote';
import { useAction } from '../../hooks/useAction';
import { useAppSelector, useFocusedSelector } from '../../hooks/useAppStore';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { usePlatformComponents, useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { buildInvoiceHtml, buildQuoteHtml } from '../../services/pdf/documentHtml';
import type { PageContext } from '../../services/pdf/pageView';
import { loadPageContext, sharePdf } from '../../services/pdf/sharePdf';
import { selectCustomer } from '../../store/selectors/customerSelectors';
import { selectInvoicePayments } from '../../store/selectors/invoiceSelectors';
import { selectBusinessProfile } from '../../store/selectors/shopSelectors';
import type { OpenDocumentType } from '../../store/slices/documentsSlice';
import { DocumentLoader } from './DocumentLoader';

interface PdfPreviewProps {
  documentName: string;
  document: Quote | Invoice;
  buildHtml: (context: PageContext) => string;
}

function PdfPreview({
  documentName,
  document: { number, signatureUri },
  buildHtml,
}: PdfPreviewProps): ReactElement {
  const services = useServices();
  const { HtmlView } = usePlatformComponents();
  const profile = useAppSelector(selectBusinessProfile);
  const context = useAsyncResult(
    useCallback(
      () => loadPageContext(services, profile, signatureUri),
      [services, profile, signatureUri],
    ),
  );
  const html = context.status === 'loaded' ? buildHtml(context.value) : '';
  const sharing = useAction(() => sharePdf(services, html, `${documentName}-${number}.pdf`));
  return (
    <Screen
      scrolls={false}
      header={{ title: t('pdf.previewTitle'), subtitle: `${documentName} ${number}` }}
      footer={
        <ActionButton
          icon="share-variant-outline"
          title={t('pdf.share')}
          isDisabled={!html}
          isBusy={sharing.isRunning}
          onPress={sharing.run}
          testID="share-pdf"
        />
      }
    >
      {context.status === 'loading' && <LoadingRows />}
      {context.status === 'failed' && (
        <StateMessage
          icon="alert-circle-outline"
          title={t('errors.pdfFailed')}
          onRetry={context.retry}
        />
      )}
      {context.status === 'loaded' && (
        <HtmlView html={html} accessibilityLabel={t('pdf.previewTitle')} testID="pdf-preview" />
      )}
    </Screen>
  );
}

function QuotePreview({ quote }: { quote: Quote }): ReactElement {
  const customer = useAppSelector(state => selectCustomer(state, quote.customerId));
  return (
    <PdfPreview
      documentName={t('documents.quote')}
      document={quote}
      buildHtml={context => buildQuoteHtml(quote, customer, context)}
    />
  );
}

function InvoicePreview({ invoice }: { invoice: Invoice }): ReactElement {
  const payments = useFocusedSelector(state => selectInvoicePayments(state, invoice.id));
  return (
    <PdfPreview
      documentName={t('documents.invoice')}
      document={invoice}
      buildHtml={context => buildInvoiceHtml(invoice, payments, context)}
    />
  );
}

export function PdfPreviewScreen({
  route,
}: StaticScreenProps<{ entityType: OpenDocumentType; id: string }>): ReactElement {
  const { entityType, id } = route.params;
  return entityType === 'quote' ? (
    <DocumentLoader entityType="quote" id={id}>
      {quote => <QuotePreview quote={quote} />}
    </DocumentLoader>
  ) : (
    <DocumentLoader entityType="invoice" id={id}>
      {invoice => <InvoicePreview invoice={invoice} />}
    </DocumentLoader>
  );
}
