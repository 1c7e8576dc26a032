import { Component } from 'react';
import { ErrorView, Screen } from '../design-system';

/** Replaces a screen that throws while rendering. Retry mounts the navigation afresh. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError(error) {
    return { hasError: true, errorCode: error?.code };
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen edges={['top', 'bottom']}>
        <ErrorView
          title="Something went wrong"
          error={{ code: this.state.errorCode, message: 'Everything you saved is safe.' }}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
