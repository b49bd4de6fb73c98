import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ActionButton } from './components/ActionButton';
import { EmptyMessage } from './components/EmptyMessage';
import { SCREEN_PADDING } from './theme/metrics';

interface ErrorBoundaryState {
  readonly hasError: boolean;
}

/** Restarting mounts the navigator again at the Projects list. The store and its write queue keep running. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyMessage
          icon={TriangleAlert}
          title="Something went wrong"
          message="Everything that you saved is still on this phone."
        >
          <ActionButton
            label="Restart Busbar"
            tone="primary"
            icon={RotateCcw}
            onPress={() => this.setState({ hasError: false })}
          />
        </EmptyMessage>
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: SCREEN_PADDING },
});
