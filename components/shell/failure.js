import { Component } from 'react';
import Button from '../basics/button';
import EmptyState from '../basics/empty-state';

export default function Failure({ title, cause, onRetry }) {
  return (
    <EmptyState icon="alert-circle-outline" title={title} hint={`${cause}\nNothing was deleted.`}>
      <Button title="Try again" onPress={onRetry} />
    </EmptyState>
  );
}

export class FailureBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError = (error) => ({ error });

  render() {
    if (!this.state.error) return this.props.children;
    return (
      <Failure
        title="Something went wrong"
        cause={this.state.error.message}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
