import {CommonActions, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import type {ImportItem} from '../../features/register-voucher';
import {useAppNavigation} from '../../shared/routes';

/**
 * When a single picture turns out to hold several vouchers, the list takes Review's place. With
 * `keepsReview` it slips in underneath, so that nothing typed is lost.
 */
export function useListForSeveral(
  item: ImportItem | undefined,
  {keepsReview}: {keepsReview: boolean},
) {
  const navigation = useAppNavigation();
  const {key} = useRoute();
  const [cameAlone] = useState(item?.alone);
  const joinedList = cameAlone && !item?.alone;

  const showList = useEffectEvent(() =>
    navigation.dispatch(state => {
      const isOpen = state.routes.some(({name}) => name === 'Import');
      const list = isOpen ? [] : [{key: `${key}-list`, name: 'Import'}];
      const routes = state.routes.flatMap(route =>
        route.key === key ? [...list, ...(keepsReview ? [route] : [])] : route,
      );
      return CommonActions.reset({...state, routes, index: routes.length - 1});
    }),
  );
  useEffect(() => {
    if (joinedList) showList();
  }, [joinedList]);
}
