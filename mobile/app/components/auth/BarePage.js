import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { space } from '../../design-system';

/** A page with no header, for before there is an account. */
export function BarePage({ centred, children }) {
  return (
    <SafeAreaView style={styles.page}>
      <ScrollView contentContainerStyle={[styles.content, centred && styles.centred]}>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: space.sm, padding: space.lg },
  centred: { alignItems: 'center', justifyContent: 'center', padding: 0 },
});
