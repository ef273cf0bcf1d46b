import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ScrollScreen } from '../../components/ui';
import { eraseAllAccountCaches } from '../../services/accountCache';
import { isOnlineStore } from '../../services/connectivity';

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState
        icon="warning-outline"
        iconColor="dangerText"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      >
        <Button label={t('common.restart')} onPress={onRestart} />
      </EmptyState>
    </ScrollScreen>
  );
}

/** Passes a render error to `onError`, and offers to mount its children again. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  async restartApp() {
    // Cached data may have caused the crash, and would cause it again. Offline, it is the only copy and stays.
    if (isOnlineStore.getValue()) {
      await eraseAllAccountCaches();
    }
    this.setState({ hasCrashed: false });
  }

  render() {
    if (this.state.hasCrashed) {
      return <CrashScreen onRestart={() => this.restartApp()} />;
    }
    return this.props.children;
  }
}
