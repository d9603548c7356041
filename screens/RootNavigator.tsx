import {
  createStaticNavigation,
  DefaultTheme,
  type StaticParamList,
  type Theme,
  useNavigation,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from '@rneui/themed';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { SheetHost } from '../components/sheets/SheetHost';
import type { AppNavigation } from '../hooks/useAppNavigation';
import { useAppSelector } from '../hooks/useAppStore';
import { useBackgroundServices } from '../hooks/useBackgroundServices';
import { selectHasRateInputs } from '../store/selectors/shopSelectors';
import { AccountScreen } from './account/AccountScreen';
import { SignInScreen } from './account/SignInScreen';
import { CustomerDetailScreen } from './customers/CustomerDetailScreen';
import { CustomerPickerScreen } from './customers/CustomerPickerScreen';
import { CustomersScreen } from './customers/CustomersScreen';
import { PdfPreviewScreen } from './documents/PdfPreviewScreen';
import { AccountingExportScreen } from './files/AccountingExportScreen';
import { BackupScreen } from './files/BackupScreen';
import { ExportScreen } from './files/ExportScreen';
import { HomeTabs } from './home/HomeTabs';
import { InvoiceEditScreen } from './invoices/InvoiceEditScreen';
import { InvoiceScreen } from './invoices/InvoiceScreen';
import { RateWizardScreen } from './onboarding/RateWizardScreen';
import { WelcomeScreen } from './onboarding/WelcomeScreen';
import { PresentationScreen } from './presentation/PresentationScreen';
import { SignatureScreen } from './presentation/SignatureScreen';
import { CsvImportScreen } from './priceBook/CsvImportScreen';
import { TaskEditScreen } from './priceBook/TaskEditScreen';
import { TaskMarginReport } from './priceBook/TaskMarginReport';
import { TaskPickerScreen } from './priceBook/TaskPickerScreen';
import { QuoteScreen } from './quotes/QuoteScreen';
import { TemplatesScreen } from './quotes/TemplatesScreen';
import { SalesReport } from './reports/SalesReport';
import { BusinessProfileScreen } from './settings/BusinessProfileScreen';
import { PaywallScreen } from './subscription/PaywallScreen';

// Every route is a card: on iOS a natively presented modal would cover sheets and toasts.
const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ state, children }) => (
    <RootLayout routeKeys={state.routes.map(route => route.key)}>{children}</RootLayout>
  ),
  screens: {
    Home: HomeTabs,
    Welcome: WelcomeScreen,
    RateWizard: RateWizardScreen,
    CustomerPicker: CustomerPickerScreen,
    Customers: CustomersScreen,
    CustomerDetail: CustomerDetailScreen,
    Quote: QuoteScreen,
    TaskPicker: TaskPickerScreen,
    Presentation: PresentationScreen,
    // The back swipe would take over a signature stroke.
    Signature: { screen: SignatureScreen, options: { gestureEnabled: false } },
    Invoice: InvoiceScreen,
    InvoiceEdit: InvoiceEditScreen,
    PdfPreview: PdfPreviewScreen,
    TaskEdit: TaskEditScreen,
    TaskMarginReport,
    CsvImport: CsvImportScreen,
    Templates: TemplatesScreen,
    SalesReport,
    BusinessProfile: BusinessProfileScreen,
    Backup: BackupScreen,
    AccountingExport: AccountingExportScreen,
    Export: ExportScreen,
    Account: AccountScreen,
    SignIn: SignInScreen,
    Paywall: PaywallScreen,
  },
});

export type RootStackParams = StaticParamList<typeof RootStack>;

const Navigation = createStaticNavigation(RootStack);

/** Hosts the sheets, and opens the paywall when an edit needs a subscription. */
function RootLayout({
  routeKeys,
  children,
}: {
  routeKeys: string[];
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const isPaywallRequested = useAppSelector(state => state.app.isPaywallRequested);
  useEffect(() => {
    if (isPaywallRequested) {
      Keyboard.dismiss();
      navigation.navigate('Paywall');
    }
  }, [isPaywallRequested, navigation]);
  return <SheetHost routeKeys={routeKeys}>{children}</SheetHost>;
}

export function RootNavigator(): ReactElement {
  useBackgroundServices();
  const hasRateInputs = useAppSelector(selectHasRateInputs);
  const { colors, mode } = useTheme().theme;
  const theme = useMemo(
    (): Theme => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.divider,
        notification: colors.error,
      },
    }),
    [colors, mode],
  );
  return (
    <Navigation
      theme={theme}
      initialState={{ routes: [{ name: hasRateInputs ? 'Home' : 'Welcome' }] }}
    />
  );
}
