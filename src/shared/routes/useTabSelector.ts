import {useNavigationState, useRoute} from '@react-navigation/native';
import {useAppSelector, type RootState} from '../store';

/**
 * Reads the store for one of the four tabs. While another tab is showing it keeps its last value,
 * so that a change redraws one list and not three.
 */
export function useTabSelector<Value>(selector: (state: RootState) => Value): Value {
  const {key} = useRoute();
  const showing = useNavigationState(({routes, index}) => routes[index]?.key === key);
  return useAppSelector(selector, (last, next) => !showing || last === next);
}
