import {useState} from 'react';
import {Platform, View} from 'react-native';
import {ThemeChooser} from '../../features/choose-theme';
import {DeleteAllPrompt} from '../../features/delete-all-data';
import {ReminderSettings, ReminderBanner} from '../../features/remind';
import {useDevice} from '../../shared/device';
import {useStrings} from '../../shared/i18n';
import {Copy, FlatRow, Glyph, layout, Page, Scroller, SectionTitle} from '../../shared/ui';

export function SettingsPage() {
  const {appName, erase, settings, tabs} = useStrings();
  const {system} = useDevice();
  const [erasing, setErasing] = useState(false);

  return (
    <Page title={tabs.Settings}>
      <Scroller bleed>
        <ReminderBanner />
        <SectionTitle inset>{settings.reminders}</SectionTitle>
        <ReminderSettings />

        <SectionTitle inset>{settings.theme}</SectionTitle>
        <ThemeChooser />

        <SectionTitle inset>{settings.data}</SectionTitle>
        <FlatRow label={erase.title} onPress={() => setErasing(true)}>
          <Glyph name="bin" tone="danger" />
          <Copy kind="strong" tone="danger" style={layout.fill}>
            {erase.title}
          </Copy>
        </FlatRow>

        <SectionTitle inset>{settings.about}</SectionTitle>
        <View style={[layout.gutters, layout.stack]}>
          <Copy kind="strong">{`${appName} · ${settings.version} ${system.appVersion}`}</Copy>
          <Copy kind="small">{settings.privacy}</Copy>
          {Platform.OS === 'ios' && <Copy kind="small">{settings.privacyOnIos}</Copy>}
          <Copy kind="small" tone="secondary">
            {settings.credits}
          </Copy>
        </View>
      </Scroller>
      {erasing && <DeleteAllPrompt onClose={() => setErasing(false)} />}
    </Page>
  );
}
