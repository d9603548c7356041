import { Component, type ReactNode } from 'react';
import { t } from '../i18n';
import { Screen } from './layout/Screen';
import { StateMessage } from './StateMessage';

interface BoundaryState {
  hasError: boolean;
}

/** Replaces a screen that failed to render with a way back to Home. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <StateMessage
          icon="alert-circle-outline"
          title={t('startup.crashTitle')}
          message={t('startup.crashMessage')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
