import {useState} from 'react';
import {useStrings} from '../../shared/i18n';
import {failureOf} from '../../shared/lib';
import {Page, EmptyState, Dialog} from '../../shared/ui';
import {Unreadable} from './format';

interface Props {
  error: unknown;
  onRetry(abandonDamaged: boolean): void;
}

export function LoadFailurePage({error, onRetry}: Props) {
  const {appName, common, storage} = useStrings();
  const [confirming, setConfirming] = useState(false);
  const cancel = () => setConfirming(false);

  const reason = error instanceof Unreadable ? error.reason : null;
  const cause = reason ? storage[reason] : common.cause(failureOf(error));
  const actions = [{label: common.retry, onPress: () => onRetry(false)}];
  if (reason === 'damaged') {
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
