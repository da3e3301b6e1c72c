import { Component, type ReactNode } from 'react';
import { t } from '../../locales/i18n';
import { ActionButton } from './ActionButton';
import { Page } from './Page';
import { EmptyState } from './States';

export class CrashBoundary extends Component<{ children: ReactNode; onBack?: () => void }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    const { onBack } = this.props;
    return (
      <Page>
        <EmptyState
          icon="construct-outline"
          level={1}
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
        >
          <ActionButton label={t('common.tryAgain')} onPress={() => this.setState({ crashed: false })} />
          {onBack && <ActionButton kind="quiet" label={t('common.back')} onPress={onBack} />}
        </EmptyState>
      </Page>
    );
  }
}
