import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState, type RefObject} from 'react';

/**
 * While `asks`, holds back whatever would close the screen, and gives the two answers to it.
 * `finished` is set by a screen that is closing because its work is done.
 */
export function useLeaveQuestion(asks: boolean, finished?: RefObject<boolean>) {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction>();

  usePreventRemove(asks, ({data: {action}}) => {
    if (finished?.current) navigation.dispatch(action);
    else setHeldBack(action);
  });

  return (
    heldBack && {stay: () => setHeldBack(undefined), leave: () => navigation.dispatch(heldBack)}
  );
}
