import {useState} from 'react';
import {View} from 'react-native';
import {BackupRows} from '../../features/backup';
import {ThemeChooser} from '../../features/choose-theme';
import {DeleteAllDialog} from '../../features/delete-all-data';
import {NewPhotosSetting} from '../../features/register-voucher';
import {ReminderSettings, ReminderBanner} from '../../features/remind';
import {useDevice} from '../../shared/device';
import {useStrings} from '../../shared/i18n';
import {AppText, layout, MenuRow, Page, PageScrollView, SectionTitle} from '../../shared/ui';

export function SettingsPage() {
  const {appName, erase, settings, tabs} = useStrings();
  const {system} = useDevice();
  const [erasing, setErasing] = useState(false);

  return (
    <Page title={tabs.Settings}>
      <PageScrollView bleed>
        <ReminderBanner />
        <SectionTitle inset>{settings.reminders}</SectionTitle>
        <ReminderSettings />

        <NewPhotosSetting />

        <SectionTitle inset>{settings.theme}</SectionTitle>
        <ThemeChooser />

        <SectionTitle inset>{settings.data}</SectionTitle>
        <BackupRows />
        <MenuRow destructive icon="bin" label={erase.title} onPress={() => setErasing(true)} />

        <SectionTitle inset>{settings.about}</SectionTitle>
        <View style={[layout.gutters, layout.stack]}>
          <AppText kind="strong">{`${appName} · ${settings.version} ${system.appVersion}`}</AppText>
          <AppText kind="small">{settings.privacy}</AppText>
          <AppText kind="small" tone="secondary">
            {settings.credits}
          </AppText>
        </View>
      </PageScrollView>
      {erasing && <DeleteAllDialog onClose={() => setErasing(false)} />}
    </Page>
  );
}
