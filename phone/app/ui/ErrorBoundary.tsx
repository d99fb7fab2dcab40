import {Component, type ReactNode} from 'react';

type Props = {
  children: ReactNode;
  fallback: (retry: () => void) => ReactNode;
  onError: (error: unknown) => void;
};

export class ErrorBoundary extends Component<Props, {failed: boolean}> {
  override state = {failed: false};

  static getDerivedStateFromError() {
    return {failed: true};
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    return this.state.failed
      ? this.props.fallback(() => this.setState({failed: false}))
      : this.props.children;
  }
}
