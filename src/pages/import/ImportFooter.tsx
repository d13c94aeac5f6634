import {useState} from 'react';
import {LIMITS, TooManyVouchers} from '../../entities/voucher';
import {
  isUnsaved,
  saveTicked,
  selectIsFillingList,
  useImportActions,
  type ImportRow,
} from '../../features/register-voucher';
import {useStrings} from '../../shared/i18n';
import {failureOf} from '../../shared/lib';
import {useAppNavigation} from '../../shared/routes';
import {useAppDispatch, useAppSelector} from '../../shared/store';
import {ActionButton, ButtonRow, Notice, useAsyncPress} from '../../shared/ui';

/** One button, for the next thing to do: save, check or leave. */
export function ImportFooter({rows}: {rows: ImportRow[]}) {
  const {add, common, importList} = useStrings();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {announceSaved} = useImportActions();
  const searching = useAppSelector(selectIsFillingList);
  const [failure, setFailure] = useState<string>();

  const [save, saving] = useAsyncPress(async () => {
    setFailure(undefined);
    await dispatch(saveTicked()).then(announceSaved, (error: unknown) => {
      const full = error instanceof TooManyVouchers;
      setFailure(full ? add.full(LIMITS.vouchers) : common.cause(failureOf(error)));
    });
  });

  function nextStep() {
    const ticked = rows.filter(row => row.ticked).length;
    const toCheck = rows.filter(({group}) => group === 'toCheck' || group === 'extended');
    const itemId = toCheck[0]?.item.id;
    if (ticked > 0) return {label: importList.save(ticked), onPress: () => void save()};
    if (itemId) {
      const onPress = () => navigation.navigate('Review', {itemId});
      return {label: importList.checkNext(toCheck.length), onPress};
    }
    return saving || searching || rows.some(isUnsaved)
      ? {label: common.save, onPress: save, disabled: true}
      : {label: importList.done, onPress: navigation.goBack};
  }

  return (
    <>
      {failure !== undefined && <Notice problem text={common.notSaved(failure)} />}
      {(rows.length > 0 || saving) && (
        <ButtonRow>
          <ActionButton kind="primary" busy={saving} {...nextStep()} />
        </ButtonRow>
      )}
    </>
  );
}
