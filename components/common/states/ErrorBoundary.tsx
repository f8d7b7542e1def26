import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { FocusedStatusBar } from '@/components/common/layout/FocusedStatusBar';
import { ErrorState } from './ErrorState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that throw while rendering with an error state that can remount them. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScrollView
        className="flex-1 bg-background"
        contentContainerClassName="grow justify-center pb-24 pt-10"
      >
        <FocusedStatusBar />
        <ErrorState onRetry={() => this.setState({ hasError: false })} />
      </ScrollView>
    );
  }
}
