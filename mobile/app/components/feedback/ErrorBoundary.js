import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../content';
import { colors } from '../../design-system';
import { logError } from '../../device/errorLog';
import { Button } from '../base/Button';
import { ErrorState } from './EmptyState';

/** Keeps one screen's fault from closing the app, and with it the queue and the tracking. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error) {
    logError('screen', error, 'crash');
  }

  render() {
    const { children, onBack } = this.props;
    if (!this.state.failed) return children;
    return (
      <View style={styles.page}>
        <ErrorState
          icon={TriangleAlert}
          title={t('common.crashed')}
          message={t('common.crashedHelp')}
          onRetry={() => this.setState({ failed: false })}
        />
        {onBack && <Button title={t('common.back')} variant="link" onPress={() => onBack()} />}
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
