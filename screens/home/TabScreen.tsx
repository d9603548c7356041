import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton, type ActionButtonProps } from '../../components/buttons/ActionButton';
import { Screen } from '../../components/layout/Screen';
import { useWindowSize } from '../../hooks/useWindowSize';
import { t } from '../../i18n';
import { useHomeStyles } from '../../styles/homeStyles';
import { useSyncIndicatorText } from '../account/useSyncIndicatorText';
import { TAB_ICONS, type TabName } from './tabIcons';

interface TabScreenProps {
  tabName: TabName;
  /** Defaults to the sync indicator. */
  subtitle?: string;
  headerAction?: ReactNode;
  mainButton?: ActionButtonProps;
  scrolls?: boolean;
  children: ReactNode;
}

/** The frame of a Home tab. On a short screen the main button moves into the header. */
export function TabScreen({
  tabName,
  subtitle,
  headerAction,
  mainButton,
  scrolls = false,
  children,
}: TabScreenProps): ReactElement {
  const styles = useHomeStyles();
  const { isShort, isMultiPane } = useWindowSize();
  const syncText = useSyncIndicatorText();
  const action = (
    <>
      {headerAction}
      {mainButton && isShort && (
        <View style={styles.headerButton}>
          <ActionButton {...mainButton} isLarge={false} />
        </View>
      )}
    </>
  );
  return (
    <Screen
      header={{
        title: t(`tabs.${tabName}`),
        subtitle: subtitle ?? syncText,
        tabIcon: TAB_ICONS[tabName],
        action,
      }}
      footer={mainButton && !isShort && <ActionButton {...mainButton} />}
      scrolls={scrolls}
      isWide={isMultiPane}
    >
      {children}
    </Screen>
  );
}
