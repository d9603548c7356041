import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { InvoicesScreen } from '../invoices/InvoicesScreen';
import { PriceBookScreen } from '../priceBook/PriceBookScreen';
import { QuotesScreen } from '../quotes/QuotesScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { HomeTabBar } from './HomeTabBar';

export const HomeTabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: props => <HomeTabBar {...props} />,
  screens: {
    Quotes: QuotesScreen,
    Invoices: InvoicesScreen,
    PriceBook: PriceBookScreen,
    Settings: SettingsScreen,
  },
});
