import {Component, type ReactNode} from 'react';
import {useStrings} from '../shared/i18n';
import {failureOf} from '../shared/lib';
import {Page, EmptyState} from '../shared/ui';

interface Props {
  onBack?(): void;
  children: ReactNode;
}

interface CrashPageProps extends Pick<Props, 'onBack'> {
  errorText: string;
  onRetry(): void;
}

function CrashPage({errorText, onBack, onRetry}: CrashPageProps) {
  const {appName, common, crash} = useStrings();
  return (
    <Page title={appName} onBack={onBack}>
      <EmptyState
        icon="warning"
        title={crash.title}
        hint={`${crash.hint}\n\n${errorText}`}
        actions={[{label: common.retry, onPress: onRetry}]}
      />
    </Page>
  );
}

interface State {
  errorText: string | null;
}

export class ScreenErrorBoundary extends Component<Props, State> {
  override state: State = {errorText: null};

  static getDerivedStateFromError(error: unknown): State {
    return {errorText: failureOf(error).detail};
  }

  override render() {
    const {errorText} = this.state;
    if (errorText === null) return this.props.children;
    return (
      <CrashPage
        errorText={errorText}
        onBack={this.props.onBack}
        onRetry={() => this.setState({errorText: null})}
      />
    );
  }
}
