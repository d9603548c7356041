import { Skeleton, useTheme } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { BUTTON_HEIGHT, RADIUS } from '../styles/dimensions';
import { useSurfaceStyles } from '../styles/surfaceStyles';
import { AppText } from './AppText';
import { ActionButton } from './buttons/ActionButton';
import { IconCircle, type IconName } from './Icon';

const SKELETON_ROW_COUNT = 4;

interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  onRetry?: () => void;
}

/** An empty or error state that says what to do next. */
export function StateMessage({ icon, title, message, onRetry }: StateMessageProps): ReactElement {
  const styles = useSurfaceStyles();
  return (
    <View style={styles.stateMessage}>
      <IconCircle name={icon} size={72} />
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      {!!message && (
        <AppText variant="secondary" align="center">
          {message}
        </AppText>
      )}
      {onRetry && (
        <ActionButton
          variant="outline"
          icon="refresh"
          title={t('common.retry')}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

export function NoMatchesMessage(): ReactElement {
  return (
    <StateMessage
      icon="magnify"
      title={t('common.noMatches')}
      message={t('common.noMatchesHint')}
    />
  );
}

export function LoadingRows(): ReactElement {
  const styles = useSurfaceStyles();
  const { colors } = useTheme().theme;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.listRow}>
          <Skeleton
            animation="none"
            height={BUTTON_HEIGHT}
            style={{ backgroundColor: colors.panel, borderRadius: RADIUS.control }}
          />
        </View>
      ))}
    </View>
  );
}
