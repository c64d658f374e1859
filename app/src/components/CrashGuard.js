// The error boundary: one plain screen with one way back.
import { Component } from 'react';
import EmptyState from './EmptyState';
import Screen from './Screen';

export default class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen headerless>
        <EmptyState
          icon="bandage-outline"
          title="Something went wrong"
          hint="Your checks and stock are safe on this phone."
          action={{ title: 'Try again', onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    );
  }
}
