// The parts of the receipt pattern: one large amount, dashed rules, and label and value rows.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { AmountRow } from '../i18n/documentText';
import type { HelpTopic } from '../i18n/resources/help';
import type { ColorName } from '../styles/palette';
import { useSurfaceStyles } from '../styles/surfaceStyles';
import { AppText } from './AppText';
import { HelpButton } from './buttons/HelpButton';
import { FittedText } from './FittedText';
import { Column, Row, SplitRow } from './layout/Stacks';

export function ReceiptAmount({
  label,
  amount,
  testID,
}: AmountRow & { testID?: string }): ReactElement {
  return (
    <Column isCentered>
      <AppText variant="label" color="textSecondary" align="center">
        {label}
      </AppText>
      <FittedText variant="display" color="primary" align="center" testID={testID}>
        {amount}
      </FittedText>
    </Column>
  );
}

export function DashedRule(): ReactElement {
  const styles = useSurfaceStyles();
  return (
    <View style={styles.dashedRuleClip}>
      <View style={styles.dashedRule} />
    </View>
  );
}

interface ReceiptRowProps extends AmountRow {
  isTotal?: boolean;
  color?: ColorName;
  helpTopic?: HelpTopic;
  testID?: string;
}

export function ReceiptRow({
  label,
  amount,
  isTotal,
  color = isTotal ? 'primary' : 'text',
  helpTopic,
  testID,
}: ReceiptRowProps): ReactElement {
  const content = (
    <SplitRow
      text={label}
      end={
        <AppText variant={isTotal ? 'amount' : 'strong'} color={color} testID={testID}>
          {amount}
        </AppText>
      }
    >
      <AppText variant={isTotal ? 'strong' : 'body'}>{label}</AppText>
    </SplitRow>
  );
  if (!helpTopic) {
    return content;
  }
  return (
    <Row gap="none">
      <Column fills>{content}</Column>
      <HelpButton topic={helpTopic} />
    </Row>
  );
}

export function ReceiptRows({ rows }: { rows: AmountRow[] }): ReactElement {
  return (
    <>
      {rows.map((row, index) => (
        <ReceiptRow key={index} {...row} />
      ))}
    </>
  );
}
