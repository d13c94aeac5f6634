import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type RefObject} from 'react';
import {useStrings} from '../../shared/i18n';
import {useRoutes} from '../../shared/routes';
import {Prompt} from '../../shared/ui';

interface Props {
  /** What leaving would lose. With nothing, the screen closes freely. */
  losses: string[];
  /** Set by a screen that is closing because its work is done. */
  finished: RefObject<boolean>;
}

export function LeaveGuard({losses, finished}: Props) {
  const {form} = useStrings();
  const routes = useRoutes();
  const [heldBack, setHeldBack] = useState<NavigationAction>();
  const stay = () => setHeldBack(undefined);

  usePreventRemove(losses.length > 0, ({data: {action}}) => {
    if (finished.current) routes.dispatch(action);
    else setHeldBack(action);
  });

  if (!heldBack) return null;
  return (
    <Prompt
      title={form.discardTitle}
      lines={losses}
      onDismiss={stay}
      actions={[
        {label: form.keepEditing, onPress: stay},
        {label: form.discard, kind: 'danger', onPress: () => routes.dispatch(heldBack)},
      ]}
    />
  );
}
