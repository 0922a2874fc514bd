import type { FC } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { FrameLayout } from '@layouts/FrameLayout';
import { StartupGate } from '@layouts/StartupGate';
import { RootNavigator } from '@navigations/RootNavigator';
import '@services/i18n';
import { createStore } from '@services/store';
import { MetricsProvider } from '@themes/metrics';

const store = createStore();

export const App: FC = () => (
  <Provider store={store}>
    <SafeAreaProvider>
      <MetricsProvider>
        <FrameLayout>
          <StartupGate>
            <RootNavigator />
          </StartupGate>
        </FrameLayout>
      </MetricsProvider>
    </SafeAreaProvider>
  </Provider>
);
