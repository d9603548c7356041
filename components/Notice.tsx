import { useTheme } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { useSurfaceStyles } from '../styles/surfaceStyles';
import { AppText } from './AppText';
import { IconAction } from './buttons/IconAction';
import { Touchable } from './buttons/Touchable';
import { Icon } from './Icon';
import { Column } from './layout/Stacks';

const TONES = {
  info: { icon: 'information-outline', color: 'primary', tint: 'primaryTint' },
  warning: { icon: 'alert-outline', color: 'accent', tint: 'accentTint' },
  error: { icon: 'alert-circle-outline', color: 'error', tint: 'errorTint' },
} as const;

export interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  onPress?: () => void;
  onDismiss?: () => void;
}

export function Notice({ message, tone = 'info', onPress, onDismiss }: NoticeProps): ReactElement {
  const styles = useSurfaceStyles();
  const { colors } = useTheme().theme;
  const { icon, color, tint } = TONES[tone];
  const content = (
    <>
      <Icon name={icon} color={color} />
      <Column fills>
        <AppText
          variant="secondary"
          color={color}
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
        >
          {message}
        </AppText>
      </Column>
      {onPress && !onDismiss && <Icon name="chevron-right" color={color} />}
    </>
  );
  return (
    <View style={[styles.notice, { backgroundColor: colors[tint] }]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.noticeContent}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.noticeContent}>{content}</View>
      )}
      {onDismiss && (
        <IconAction icon="close" color={color} label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}
