import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { Acceptance } from '../../domain/entities/documentParts';
import { useImageDataUri } from '../../hooks/useImageDataUri';
import { usePlatformComponents } from '../../hooks/useServices';
import { t } from '../../i18n';
import { describeAcceptance } from '../../i18n/documentText';
import { buildSignatureHtml } from '../../services/pdf/documentHtml';
import { useSurfaceStyles } from '../../styles/surfaceStyles';

/** How and when the customer agreed, with their signature if they signed. */
export function AcceptanceCard({ acceptance }: { acceptance: Acceptance }): ReactElement {
  const styles = useSurfaceStyles();
  const { HtmlView } = usePlatformComponents();
  const signatureDataUri = useImageDataUri(acceptance.signatureUri);
  return (
    <Card>
      {!!signatureDataUri && (
        <View style={styles.imageFrame}>
          <HtmlView
            html={buildSignatureHtml(signatureDataUri)}
            accessibilityLabel={t('documents.signature')}
            testID="signature-image"
          />
        </View>
      )}
      <AppText variant="label">{describeAcceptance(acceptance)}</AppText>
      {!!acceptance.verbalNote && <AppText variant="secondary">{acceptance.verbalNote}</AppText>}
    </Card>
  );
}
