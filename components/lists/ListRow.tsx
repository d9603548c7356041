import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSurfaceStyles } from '../../styles/surfaceStyles';
import { AppText } from '../AppText';
import { Touchable, type TouchableProps } from '../buttons/Touchable';
import { Column, Row, SplitRow } from '../layout/Stacks';

interface ListRowProps extends Partial<Omit<TouchableProps, 'children' | 'style'>> {
  title: string;
  subtitle?: string;
  amount?: string;
  badges?: ReactNode;
  leading?: ReactNode;
}

/** Title, subtitle and a bold amount at the right. A button when it has `onPress`. */
export function ListRow({
  title,
  subtitle,
  amount,
  badges,
  leading,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const styles = useSurfaceStyles();
  const content = (
    <Row gap="md">
      {leading}
      <Column fills gap="xs">
        <SplitRow
          end={
            !!amount && (
              <AppText variant="amount" color="primary">
                {amount}
              </AppText>
            )
          }
        >
          <AppText variant="strong" numberOfLines={5}>
            {title}
          </AppText>
        </SplitRow>
        {!!(subtitle || badges) && (
          <Row wraps>
            {!!subtitle && (
              <AppText variant="secondary" style={styles.listSubtitle}>
                {subtitle}
              </AppText>
            )}
            {badges}
          </Row>
        )}
      </Column>
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.listRow} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.listRow}>
      {content}
    </View>
  );
}

export function GroupHeader({ title, count }: { title: string; count: number }): ReactElement {
  const styles = useSurfaceStyles();
  return (
    <View style={styles.groupHeader}>
      <AppText
        variant="caption"
        color="textSecondary"
        role="heading"
        style={styles.uppercase}
      >{`${title} · ${count}`}</AppText>
    </View>
  );
}
