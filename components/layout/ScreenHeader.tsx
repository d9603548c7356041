import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useWindowSize } from '../../hooks/useWindowSize';
import { t } from '../../i18n';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { AppText } from '../AppText';
import { IconAction } from '../buttons/IconAction';
import { FittedText } from '../FittedText';
import { Icon, type IconName } from '../Icon';

/** The header is pinned, so its second line does not grow with the largest text sizes. */
const MAX_SUBTITLE_FONT_SIZE = 18;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab's header has this icon in place of the back button. */
  tabIcon?: IconName;
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  tabIcon,
  action,
}: ScreenHeaderProps): ReactElement {
  const styles = useLayoutStyles();
  const navigation = useNavigation();
  const { isShort } = useWindowSize();
  return (
    <View style={styles.header}>
      {tabIcon ? (
        <Icon name={tabIcon} size={30} style={styles.headerIcon} />
      ) : (
        <IconAction
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
          testID="back"
        />
      )}
      <View style={styles.headerText}>
        <FittedText variant={isShort ? 'heading' : 'title'} color="primary" role="heading">
          {title}
        </FittedText>
        {!!subtitle && (
          <AppText
            variant="secondary"
            numberOfLines={1}
            maxFontSize={MAX_SUBTITLE_FONT_SIZE}
            testID="header-subtitle"
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}
