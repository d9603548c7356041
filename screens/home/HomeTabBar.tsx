import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { FittedText } from '../../components/FittedText';
import { Icon } from '../../components/Icon';
import { useWindowSize } from '../../hooks/useWindowSize';
import { t } from '../../i18n';
import { useHomeStyles } from '../../styles/homeStyles';
import { TAB_ICONS, type TabName } from './tabIcons';

const TABS: { tabName: TabName; testID: string }[] = [
  { tabName: 'Quotes', testID: 'tab-quotes' },
  { tabName: 'Invoices', testID: 'tab-invoices' },
  { tabName: 'PriceBook', testID: 'tab-price-book' },
  { tabName: 'Settings', testID: 'tab-settings' },
];

/** Replaces the default tab bar, whose fixed height clips large text. */
export function HomeTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useHomeStyles();
  const { isShort } = useWindowSize();
  const characterCount = Math.max(...TABS.map(({ tabName }) => t(`tabs.${tabName}`).length));
  return (
    <View
      role="tablist"
      style={[
        styles.tabBar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {TABS.map(({ tabName, testID }) => {
        const isSelected = tabName === state.routeNames[state.index];
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={tabName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(tabName)}
            style={[styles.tab, isShort && isSelected && styles.selectedTab]}
            testID={testID}
          >
            {!isShort && (
              <View style={[styles.tabIcon, isSelected && styles.selectedTab]}>
                <Icon name={TAB_ICONS[tabName]} color={color} />
              </View>
            )}
            <FittedText
              variant="caption"
              color={color}
              align="center"
              characterCount={characterCount}
            >
              {t(`tabs.${tabName}`)}
            </FittedText>
          </Touchable>
        );
      })}
    </View>
  );
}
