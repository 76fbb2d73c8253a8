import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import './src/locales';
import { AppNavigator } from './src/navigation/AppNavigator';
import { keptQueries, queryClient, refreshRestored } from './src/stores/queries';
import { Themed } from './src/theme';

export default function App() {
  return (
    <SafeAreaProvider>
      <PersistQueryClientProvider
        client={queryClient}
        persistOptions={keptQueries}
        onSuccess={refreshRestored}
      >
        <Themed>
          <AppNavigator />
        </Themed>
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}
