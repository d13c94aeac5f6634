import {StackActions, type NavigationContainerRef} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useDevice, type IncomingShare} from '../../../shared/device';
import {useStrings} from '../../../shared/i18n';
import type {StackRoutes} from '../../../shared/routes';
import {useAppDispatch} from '../../../shared/store';
import {useToast} from '../../../shared/ui';
import {importPictures, importText, MAX_TEXT_LENGTH, textProblem} from '../list/addItems';

/**
 * A share goes into the store before any screen hears of it. Its screen is pushed over whatever is
 * open, so a half-typed form is still there afterwards.
 */
export function useIncomingShares(navigation: NavigationContainerRef<StackRoutes>) {
  const {incomingShares} = useDevice();
  const {add} = useStrings();
  const dispatch = useAppDispatch();
  const toast = useToast();

  const receive = useEffectEvent((share: IncomingShare) => {
    const hasPictures = share.images.length > 0;
    const problem = !hasPictures && textProblem(share.text);
    if (problem) {
      return toast(problem === 'empty' ? add.emptyShare : add.textTooLong(MAX_TEXT_LENGTH));
    }
    const screen = dispatch(
      hasPictures ? importPictures('share', share) : importText('share', share.text),
    );
    if (screen) navigation.dispatch(StackActions.push(...screen));
    else if (navigation.getCurrentRoute()?.name !== 'Import') toast(add.sharedIntoList);
  });

  useEffect(() => incomingShares.onShare(share => receive(share)), [incomingShares]);
}
