import {allAlertsRead, selectAlerts, selectUnreadCount, type Alert} from '../../entities/alert';
import {useStrings} from '../../shared/i18n';
import type {RouteProps} from '../../shared/routes';
import {useAppSelector} from '../../shared/store';
import {ActionButton, ButtonRow, EmptyState, Page, PlainList, useCommit} from '../../shared/ui';
import {AlertRow} from './AlertRow';

const ROW_HEIGHT = 84;

const renderAlert = ({item}: {item: Alert}) => <AlertRow alert={item} />;

export function AlertsPage({navigation}: RouteProps<'Alerts'>) {
  const strings = useStrings().alerts;
  const commit = useCommit();
  const alerts = useAppSelector(selectAlerts);
  const newest = alerts[0]?.firedAt;
  const allRead = useAppSelector(selectUnreadCount) === 0;

  const footer = alerts.length > 0 && (
    <ButtonRow>
      <ActionButton
        label={strings.markAllRead}
        disabled={allRead}
        onPress={() => commit(allAlertsRead())}
      />
    </ButtonRow>
  );
  return (
    <Page title={strings.title} onBack={navigation.goBack} footer={footer}>
      {alerts.length > 0 ? (
        <PlainList
          rowHeight={ROW_HEIGHT}
          scrollsToTopOn={newest}
          data={alerts}
          renderItem={renderAlert}
        />
      ) : (
        <EmptyState icon="bellAsleep" title={strings.emptyTitle} hint={strings.emptyHint} />
      )}
    </Page>
  );
}
