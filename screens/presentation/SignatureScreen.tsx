import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { SignatureCanvasHandle } from '../../adapters/types';
import { ActionButton, ButtonRow } from '../../components/buttons/ActionButton';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { MessageSheet } from '../../components/sheets/MessageSheet';
import { useOpenSheet } from '../../components/sheets/sheetContext';
import { showErrorToast } from '../../components/toasts/showToast';
import type { TierName } from '../../domain/entities/documentParts';
import type { Quote } from '../../domain/entities/quote';
import { ValidationError } from '../../domain/errors';
import { formatMoney } from '../../domain/money';
import { describeOffer } from '../../domain/quotes/quoteStatus';
import { priceTier } from '../../domain/quotes/tierPricing';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { usePlatformComponents } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getTierTitle } from '../../i18n/documentText';
import { describeError } from '../../i18n/errorMessages';
import { selectBusinessProfile } from '../../store/selectors/shopSelectors';
import { acceptQuoteWithSignature } from '../../store/thunks/acceptanceThunks';
import { usePresentationStyles } from '../../styles/presentationStyles';
import { DocumentLoader } from '../documents/DocumentLoader';

function SignaturePad({
  initialQuote,
  tierName,
}: {
  initialQuote: Quote;
  tierName: TierName;
}): ReactElement {
  const styles = usePresentationStyles();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const openSheet = useOpenSheet();
  const { SignatureCanvas } = usePlatformComponents();
  const { width } = useWindowDimensions();
  const canvasRef = useRef<SignatureCanvasHandle>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  // The customer signs what was on screen when the pad opened, whatever sync changes meanwhile.
  const [quote] = useState(initialQuote);
  const [terms] = useState(useAppSelector(selectBusinessProfile).terms);

  const acceptance = useAction(async () => {
    const strokes = (await canvasRef.current?.readStrokes()) ?? [];
    await dispatch(acceptQuoteWithSignature(describeOffer(quote, tierName, terms), strokes));
    navigation.popTo('Quote', { quoteId: quote.id });
  }, handleFailure);

  function handleFailure(error: unknown): void {
    if (error instanceof ValidationError && error.code === 'quoteChanged') {
      showErrorToast(error);
      navigation.goBack();
    } else {
      setErrorMessage(describeError(error));
    }
  }

  const { totalCents, taxCents } = priceTier(quote, tierName);
  const header = {
    title: formatMoney(totalCents),
    subtitle: t(taxCents > 0 ? 'presentation.signWithTax' : 'presentation.sign', {
      tier: getTierTitle(quote, tierName),
    }),
  };
  const footer = (
    <ButtonRow>
      <ActionButton
        variant="outline"
        title={t('presentation.clear')}
        onPress={() => canvasRef.current?.clearStrokes()}
      />
      <ActionButton
        title={t('presentation.accept')}
        onPress={acceptance.run}
        testID="accept-signature"
      />
    </ButtonRow>
  );
  const termsNotice = !!terms && (
    <Notice
      message={t('presentation.termsNotice')}
      onPress={() => openSheet(<MessageSheet title={t('documents.terms')} message={terms} />)}
    />
  );
  return (
    <Screen isWide scrolls={false} header={header} toolbar={termsNotice} footer={footer}>
      <View style={styles.signaturePad} testID="signature-pad">
        {/* A resize clips the drawing, so a rotation starts over with an empty canvas. */}
        <SignatureCanvas
          key={width}
          ref={canvasRef}
          onStrokeStart={() => setErrorMessage(undefined)}
        />
        <View style={styles.signatureLine} />
        {!!errorMessage && (
          <View style={styles.signatureError}>
            <Notice tone="error" message={errorMessage} />
          </View>
        )}
      </View>
    </Screen>
  );
}

export function SignatureScreen({
  route,
}: StaticScreenProps<{ quoteId: string; tierName: TierName }>): ReactElement {
  const { quoteId, tierName } = route.params;
  return (
    <DocumentLoader entityType="quote" id={quoteId}>
      {quote => <SignaturePad initialQuote={quote} tierName={tierName} />}
    </DocumentLoader>
  );
}
