import { SafeAreaProvider } from 'react-native-safe-area-context';
import './src/locales';
import { DataProvider } from './src/data/queryClient';
import { AppNavigator } from './src/navigation/AppNavigator';
import { Themed } from './src/theme';

export default function App() {
  return (
    <SafeAreaProvider>
      <DataProvider>
        <Themed>
          <AppNavigator />
        </Themed>
      </DataProvider>
    </SafeAreaProvider>
  );
}
