import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Column } from './app/components/base/Column';
import { ErrorBoundary } from './app/components/feedback';
import { fontFiles } from './app/design-system/fontFiles';
import { CoreContext } from './app/hooks/useCore';
import { Root } from './app/navigation/Root';

export default function App({ core }) {
  // Without its fonts the app is still usable, so an error ends the wait too.
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <CoreContext value={core}>
        <Provider store={core.store}>
          <StatusBar style="dark" />
          <Column>
            <ErrorBoundary>
              <Root fontsReady={fontsLoaded || Boolean(fontError)} />
            </ErrorBoundary>
          </Column>
        </Provider>
      </CoreContext>
    </SafeAreaProvider>
  );
}
