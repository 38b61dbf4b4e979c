import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../../theme/layoutStyles';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

/** After a rendering error, which React logs, it lets the owner mount `children` again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <View style={[layoutStyles.fill, layoutStyles.center]}>
          <EmptyState
            tone="error"
            icon="alert-circle-outline"
            title="Something went wrong"
            message="That screen couldn’t be shown. Everything you saved is still here."
            action={{ label: 'Back to Home', onPress: () => this.setState({ hasError: false }) }}
          />
        </View>
      </Screen>
    );
  }
}
