import {useRef} from 'react';
import {MAX_PHOTO_MB, PhotoRefused, useRegistration} from '../../features/register-voucher';
import {useStrings} from '../../shared/i18n';
import {failureOf} from '../../shared/lib';
import type {RouteProps} from '../../shared/routes';
import {AppText, EmptyState, Page, useToast} from '../../shared/ui';
import {UnsavedChangesGuard} from '../../widgets/voucher-form';
import {ReviewForm} from './ReviewForm';

export function ReviewPage({route, navigation}: RouteProps<'Review'>) {
  const {add, common, review} = useStrings();
  const toast = useToast();
  const finished = useRef(false);

  const {index, current, save, skip, retry} = useRegistration(route.params, ([id, ...others]) => {
    finished.current = true;
    navigation.goBack();
    if (id === undefined) return;
    const open = {label: review.open, onPress: () => navigation.navigate('Voucher', {id})};
    toast(review.saved(others.length + 1), others.length === 0 ? open : undefined);
  });

  const {leftOut} = route.params;
  const total = route.params.images.length;
  const heading = {
    title: total === 0 ? review.manualTitle : review.title,
    onBack: navigation.goBack,
    tools: total > 1 && (
      <AppText kind="small" tone="secondary">
        {review.position(index + 1, total)}
      </AppText>
    ),
  };
  const alternative =
    total > 1
      ? {label: review.skip, onPress: skip}
      : {label: review.retake, onPress: () => navigation.popTo('Tabs', {adding: true})};
  const losses = total > 1 ? [review.unsavedPhotos(total - index)] : [];

  if (current.failure) {
    const {error} = current.failure;
    const refusals = {notAnImage: review.notAnImage, tooLarge: review.tooLarge(MAX_PHOTO_MB)};
    const refused = error instanceof PhotoRefused;
    return (
      <Page {...heading}>
        <EmptyState
          icon="brokenFile"
          title={review.refusedTitle}
          hint={refused ? refusals[error.reason] : common.cause(failureOf(error))}
          actions={refused ? [alternative] : [{label: common.retry, onPress: retry}, alternative]}
        />
        <UnsavedChangesGuard losses={losses} finished={finished} />
      </Page>
    );
  }
  return (
    <ReviewForm
      key={index}
      heading={heading}
      {...(total > 0 && {queued: current, alternative})}
      notice={leftOut ? add.tooMany(total, leftOut) : undefined}
      otherLosses={losses}
      finished={finished}
      onSave={save}
    />
  );
}
