import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/feedback';

// A browser keeps covered screens in the page, where the Tab key would still reach them.
function InertWhenCovered({ children }) {
  return (
    <View inert={!useIsFocused()} style={styles.screen}>
      {children}
    </View>
  );
}

/** A screen that crashes takes only itself down, and can be left. */
export function screenLayout({ children, navigation }) {
  return (
    <InertWhenCovered>
      <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
        {children}
      </ErrorBoundary>
    </InertWhenCovered>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
