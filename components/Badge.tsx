import { useTheme } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { type DocumentStatus, STATUS_COLORS } from '../styles/palette';
import { useSurfaceStyles } from '../styles/surfaceStyles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const STATUS_ICONS: Record<DocumentStatus, IconName> = {
  draft: 'pencil-outline',
  presented: 'eye-outline',
  accepted: 'check',
  declined: 'close',
  invoiced: 'receipt-text-outline',
  unpaid: 'clock-outline',
  partial: 'circle-half-full',
  paid: 'check-circle-outline',
  void: 'cancel',
};

interface BadgeProps {
  text: string;
  icon: IconName;
  /** The status whose colors the badge takes. */
  tone: DocumentStatus;
}

/** Has a word and an icon, because tints look alike in glare. */
export function Badge({ text, icon, tone }: BadgeProps): ReactElement {
  const styles = useSurfaceStyles();
  const { mode, textScale } = useTheme().theme;
  const [color, backgroundColor] = STATUS_COLORS[tone][mode];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} size={15 * textScale} style={{ color }} />
      <AppText variant="caption" style={{ color }}>
        {text}
      </AppText>
    </View>
  );
}

export function StatusBadge({ status }: { status: DocumentStatus }): ReactElement {
  return <Badge text={t(`statuses.${status}`)} icon={STATUS_ICONS[status]} tone={status} />;
}
