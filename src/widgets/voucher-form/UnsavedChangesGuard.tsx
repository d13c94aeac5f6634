import type {RefObject} from 'react';
import {useLeaveQuestion} from '../../features/confirm-leave';
import {useStrings} from '../../shared/i18n';
import {Dialog} from '../../shared/ui';

interface Props {
  /** What leaving would lose. With nothing, the screen closes freely. */
  losses: string[];
  /** Set by a screen that is closing because its work is done. */
  finished: RefObject<boolean>;
}

export function UnsavedChangesGuard({losses, finished}: Props) {
  const {form} = useStrings();
  const question = useLeaveQuestion(losses.length > 0, finished);
  if (!question) return null;
  return (
    <Dialog
      title={form.discardTitle}
      lines={losses}
      onDismiss={question.stay}
      actions={[
        {label: form.keepEditing, onPress: question.stay},
        {label: form.discard, kind: 'danger', onPress: question.leave},
      ]}
    />
  );
}
