import { type ReactElement, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import type { Adapters } from './adapters/types';
import { AppThemeProvider } from './components/AppThemeProvider';
import { RenderErrorBoundary } from './components/RenderErrorBoundary';
import { ToastHost } from './components/toasts/ToastHost';
import { PlatformComponentsContext, ServicesContext } from './hooks/useServices';
import { RootNavigator } from './screens/RootNavigator';
import { StartupGate } from './screens/StartupGate';
import { createServices } from './services/createServices';
import { createStore } from './store/createStore';

export function App({ adapters }: { adapters: Adapters }): ReactElement {
  const [services] = useState(() => createServices(adapters));
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <PlatformComponentsContext value={adapters.components}>
        <StoreProvider store={store}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppThemeProvider>
              <StartupGate>
                <RenderErrorBoundary>
                  <RootNavigator />
                </RenderErrorBoundary>
              </StartupGate>
              <ToastHost />
            </AppThemeProvider>
          </SafeAreaProvider>
        </StoreProvider>
      </PlatformComponentsContext>
    </ServicesContext>
  );
}
