import { Component, type ReactNode } from 'react';

interface Props {
  children: ReactNode;
  renderFallback(retry: () => void): ReactNode;
}

/** Shows a way out in place of a screen that throws while it renders. */
export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    const { children, renderFallback } = this.props;
    return this.state.hasError
      ? renderFallback(() => this.setState({ hasError: false }))
      : children;
  }
}
