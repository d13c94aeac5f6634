import {selectHasVouchers} from '../../entities/voucher';
import {NewPhotosBanner, useFindInPhotos, useOpenAddSheet} from '../../features/register-voucher';
import {ReminderBanner} from '../../features/remind';
import {useStrings} from '../../shared/i18n';
import {useAppSelector} from '../../shared/store';
import {EmptyState, Page} from '../../shared/ui';
import {AlertsButton} from './AlertsButton';
import {Overview} from './Overview';

function Welcome() {
  const {home} = useStrings();
  const findInPhotos = useFindInPhotos();
  const addFirst = {label: home.addFirst, onPress: useOpenAddSheet()};
  return (
    <>
      <ReminderBanner onHome />
      <NewPhotosBanner />
      <EmptyState
        icon="tickets"
        title={home.emptyTitle}
        hint={home.emptyHint}
        actions={findInPhotos ? [addFirst, findInPhotos] : [addFirst]}
      />
    </>
  );
}

export function HomePage() {
  const {appName} = useStrings();
  const hasVouchers = useAppSelector(selectHasVouchers);
  return (
    <Page title={appName} tools={<AlertsButton />}>
      {hasVouchers ? <Overview /> : <Welcome />}
    </Page>
  );
}
