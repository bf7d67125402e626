import {useEffect, useState} from 'react';
import {AppContent} from './src/app/AppContent';
import {RootProviders} from './src/app/providers/RootProviders';
import type {AppDependencies} from './src/services/dependencies.types';
import {createAppStore} from './src/store/createAppStore';
import type {AppStore} from './src/store/store.types';

interface AppProps {
  dependencies: AppDependencies;
  onStoreCreated?(store: AppStore): void;
}

export function App({dependencies, onStoreCreated}: AppProps) {
  const [{store, start}] = useState(() => createAppStore(dependencies));
  useEffect(start, [start]);
  useEffect(() => {
    onStoreCreated?.(store);
  }, [onStoreCreated, store]);

  return (
    <RootProviders dependencies={dependencies} store={store}>
      <AppContent />
    </RootProviders>
  );
}
