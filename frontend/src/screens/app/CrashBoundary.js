import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ScrollScreen } from '../../components/ui';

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

  render() {
    if (this.state.hasCrashed) {
      return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
    }
    return this.props.children;
  }
}
