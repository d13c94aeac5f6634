import {useState} from 'react';
import {useStrings} from '../../shared/i18n';
import {Page, EmptyState, Dialog} from '../../shared/ui';
import type {LoadFailure} from './status';

interface Props {
  failure: LoadFailure;
  onRetry(abandonDamaged: boolean): void;
}

export function LoadFailurePage({failure, onRetry}: Props) {
  const {appName, common, storage} = useStrings();
  const [confirming, setConfirming] = useState(false);
  const cancel = () => setConfirming(false);

  const cause = typeof failure === 'string' ? storage[failure] : common.cause(failure);
  const actions = [{label: common.retry, onPress: () => onRetry(false)}];
  if (failure === 'damaged') {
    actions.push({label: storage.continueWithout, onPress: () => setConfirming(true)});
  }

  return (
    <Page title={appName}>
      <EmptyState
        icon="brokenFile"
        title={storage.failedTitle}
        hint={`${cause}\n\n${storage.untouched}`}
        actions={actions}
      />
      {confirming && (
        <Dialog
          title={storage.continueWithout}
          lines={[storage.continueHint]}
          onDismiss={cancel}
          actions={[
            {label: common.cancel, onPress: cancel},
            {label: storage.continue, kind: 'danger', onPress: () => onRetry(true)},
          ]}
        />
      )}
    </Page>
  );
}
