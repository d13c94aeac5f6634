import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type RefObject} from 'react';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation} from '../../shared/routes';
import {Dialog} from '../../shared/ui';

interface Props {
  /** What leaving would lose. With nothing, the screen closes freely. */
  losses: string[];
  /** Set by a screen that is closing because its work is done. */
  finished: RefObject<boolean>;
}

export function UnsavedChangesGuard({losses, finished}: Props) {
  const {form} = useStrings();
  const navigation = useAppNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction>();
  const stay = () => setHeldBack(undefined);

  usePreventRemove(losses.length > 0, ({data: {action}}) => {
    if (finished.current) navigation.dispatch(action);
    else setHeldBack(action);
  });

  if (!heldBack) return null;
  return (
    <Dialog
      title={form.discardTitle}
      lines={losses}
      onDismiss={stay}
      actions={[
        {label: form.keepEditing, onPress: stay},
        {label: form.discard, kind: 'danger', onPress: () => navigation.dispatch(heldBack)},
      ]}
    />
  );
}
