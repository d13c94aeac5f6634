import {Component, type ReactNode} from 'react';
import {useStrings} from '../shared/i18n';
import {Page, EmptyState} from '../shared/ui';

interface Props {
  onBack?(): void;
  children: ReactNode;
}

function CrashPage({onBack, onRetry}: Pick<Props, 'onBack'> & {onRetry(): void}) {
  const {appName, common, crash} = useStrings();
  return (
    <Page title={appName} onBack={onBack}>
      <EmptyState icon="warning" {...crash} actions={[{label: common.retry, onPress: onRetry}]} />
    </Page>
  );
}

export class ScreenErrorBoundary extends Component<Props, {crashed: boolean}> {
  override state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return <CrashPage onBack={this.props.onBack} onRetry={() => this.setState({crashed: false})} />;
  }
}
