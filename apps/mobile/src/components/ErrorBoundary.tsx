import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { i18n } from '../i18n';
import { reportError } from '../lib/crashReporting';
import { EmptyState } from './States';

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    reportError(error);
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon="warning-outline"
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
        action={{ label: i18n.t('crash.action'), onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
