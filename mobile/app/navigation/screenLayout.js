import { ErrorBoundary } from '../components/feedback';

/** A screen that crashes takes only itself down, and can be left. */
export function screenLayout({ children, navigation }) {
  return (
    <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </ErrorBoundary>
  );
}
