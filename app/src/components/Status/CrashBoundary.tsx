import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { reportCrash } from '@services/telemetry';
import { FailureView } from './StateViews';

/** React offers error boundaries only as classes. */
export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <FailureView
        title={t('common.failure.crash')}
        message={t('common.failure.crashNext')}
        onRetry={() => this.setState({ crashed: false })}
      />
    );
  }
}
