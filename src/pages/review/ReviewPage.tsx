import {useEffect} from 'react';
import {causeOf, closeReview, retryItems, selectImportItem} from '../../features/register-voucher';
import {useStrings} from '../../shared/i18n';
import type {RouteProps} from '../../shared/routes';
import {useAppDispatch, useAppSelector} from '../../shared/store';
import {EmptyState, Page} from '../../shared/ui';
import {ReviewForm} from './ReviewForm';

export function ReviewPage({route, navigation}: RouteProps<'Review'>) {
  const strings = useStrings();
  const {common, review} = strings;
  const dispatch = useAppDispatch();
  const {itemId} = route.params;
  const item = useAppSelector(
    state => selectImportItem(state, itemId),
    // A saved item leaves the store a moment before this screen closes.
    (last, next) => next === undefined || last === next,
  );
  useEffect(() => () => dispatch(closeReview(itemId)), [dispatch, itemId]);

  // A share may lie over a half-typed form, which returning to Add would close.
  const retake =
    item?.alone && (item.source === 'gallery' || item.source === 'camera')
      ? {label: review.retake, onPress: () => navigation.popTo('Tabs', {retaking: true})}
      : undefined;

  if (!item?.failure) return <ReviewForm item={item} retake={retake} />;

  const retry = {label: common.retry, onPress: () => dispatch(retryItems([item]))};
  const leave = retake ?? {label: common.close, onPress: navigation.goBack};
  return (
    <Page title={review.title} onBack={navigation.goBack}>
      <EmptyState
        icon="brokenFile"
        title={review.refusedTitle}
        hint={causeOf(item.failure, strings)}
        actions={typeof item.failure === 'string' ? [leave] : [retry, leave]}
      />
    </Page>
  );
}
