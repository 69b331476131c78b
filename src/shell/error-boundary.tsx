import { Component, type ReactElement, type ReactNode } from 'react';
import { Paper } from '../features/common/screen';
import { useTranslation } from '../i18n/translation';
import { EmptyState } from '../ui/empty-state';

function ErrorScreen({ onRecover }: { onRecover(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Paper>
      <EmptyState
        title={t('errors.title')}
        message={t('errors.safe')}
        action={{ label: t('errors.backToReading'), onPress: onRecover }}
      />
    </Paper>
  );
}

interface State {
  failed: boolean;
  recovered: boolean;
}

/** Catches an unexpected error in any screen. The services live above it, so nothing is lost. */
export class ErrorBoundary extends Component<{ children(recovered: boolean): ReactNode }, State> {
  override state: State = { failed: false, recovered: false };

  static getDerivedStateFromError = (): Partial<State> => ({ failed: true });

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children(this.state.recovered);
    return <ErrorScreen onRecover={() => this.setState({ failed: false, recovered: true })} />;
  }
}
