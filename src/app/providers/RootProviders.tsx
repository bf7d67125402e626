import type {ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import type {AppDependencies} from '../../services/dependencies.types';
import {DependenciesContext} from '../../shared/hooks/useDependencies';
import {ToastProvider} from '../../shared/toast/ToastProvider';
import type {AppStore} from '../../store/store.types';
import {TranslationProvider} from './TranslationProvider';
import {ThemeProvider} from './ThemeProvider';

interface RootProvidersProps {
  dependencies: AppDependencies;
  store: AppStore;
  children: ReactNode;
}

export function RootProviders({
  dependencies,
  store,
  children,
}: RootProvidersProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DependenciesContext value={dependencies}>
          <StoreProvider store={store}>
            <ThemeProvider>
              <TranslationProvider>
                <ToastProvider>{children}</ToastProvider>
              </TranslationProvider>
            </ThemeProvider>
          </StoreProvider>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
