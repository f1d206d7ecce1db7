import { Component, type ReactNode } from 'react';

interface Props {
  children: ReactNode;
  renderFallback(retry: () => void): ReactNode;
}

/** Shows a way out in place of a screen that throws while it renders. */
export class CrashGuard extends Component<Props, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    const { children, renderFallback } = this.props;
    return this.state.hasCrashed
      ? renderFallback(() => this.setState({ hasCrashed: false }))
      : children;
  }
}
