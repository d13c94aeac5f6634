import {selectHasVouchers} from '../../entities/voucher';
import {NewPhotosBanner, useFindInPhotos} from '../../features/register-voucher';
import {ReminderBanner} from '../../features/remind';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation} from '../../shared/routes';
import {useAppSelector} from '../../shared/store';
import {EmptyState, Page} from '../../shared/ui';
import {AlertsButton} from './AlertsButton';
import {Overview} from './Overview';

function Welcome() {
  const {home} = useStrings();
  const navigation = useAppNavigation();
  const findInPhotos = useFindInPhotos();
  const addFirst = {
    label: home.addFirst,
    onPress: () => navigation.navigate('Tabs', {adding: true}),
  };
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
