import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { isQuoteAccepted } from '../../domain/entities/quote';
import { DocumentLoader } from '../documents/DocumentLoader';
import { AcceptedQuoteView } from './AcceptedQuoteView';
import { QuoteBuilder } from './QuoteBuilder';

export function QuoteScreen({ route }: StaticScreenProps<{ quoteId: string }>): ReactElement {
  return (
    <DocumentLoader entityType="quote" id={route.params.quoteId}>
      {quote =>
        isQuoteAccepted(quote) ? (
          <AcceptedQuoteView quote={quote} />
        ) : (
          <QuoteBuilder quote={quote} />
        )
      }
    </DocumentLoader>
  );
}
