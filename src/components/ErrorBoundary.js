import { Component } from 'react';

/**
 * Shows `<Fallback error onRestart />` after a render error. A restart awaits
 * `onBeforeRestart`, whatever its outcome, and mounts the children again.
 */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  restart = () => {
    const clearError = () => this.setState({ error: null });
    this.props.onBeforeRestart().then(clearError, clearError);
  };

  render() {
    const { Fallback, children } = this.props;
    const { error } = this.state;
    return error ? (
      <Fallback error={error} onRestart={this.restart} />
    ) : (
      children
    );
  }
}
