import {View} from 'react-native';
import {selectSettings, settingsChanged, THEME_CHOICES} from '../../entities/settings';
import type {ColorScheme} from '../../shared/device';
import {useStrings} from '../../shared/i18n';
import {useAppSelector} from '../../shared/store';
import {
  CORNER_RADIUS,
  BORDER_WIDTH,
  PALETTES,
  raised,
  PRESSED,
  themedStyles,
  usePalette,
} from '../../shared/theme';
import {AppPressable, AppText, Icon, layout, useCommit} from '../../shared/ui';

/** A tiny voucher list in that scheme's colours. */
function Miniature({scheme}: {scheme: ColorScheme}) {
  const styles = useStyles();
  const {background, foreground, secondary, danger} = PALETTES[scheme];
  return (
    <View style={[styles.miniature, {backgroundColor: background}]}>
      <View style={[styles.title, {backgroundColor: foreground}]} />
      {[danger, secondary].map(tag => (
        <View key={tag} style={styles.line}>
          <View style={[styles.text, {backgroundColor: secondary}]} />
          <View style={[styles.tag, {backgroundColor: tag}]} />
        </View>
      ))}
    </View>
  );
}

export function ThemeChooser() {
  const styles = useStyles();
  const {settings} = useStrings();
  const {scheme} = usePalette();
  const commit = useCommit();
  const chosen = useAppSelector(state => selectSettings(state).theme);

  return (
    <View style={[layout.gutters, layout.stack]}>
      <View role="radiogroup" aria-label={settings.theme} style={styles.choices}>
        {THEME_CHOICES.map(theme => (
          <AppPressable
            key={theme}
            role="radio"
            aria-label={settings.themes[theme]}
            aria-checked={theme === chosen}
            onPress={() => commit(settingsChanged({theme}))}
            style={({pressed}) => [layout.fill, layout.stack, pressed && styles.pressed]}>
            <View style={[styles.frame, theme === chosen && styles.chosen]}>
              <View style={styles.halves}>
                {theme !== 'dark' && <Miniature scheme="light" />}
                {theme !== 'light' && <Miniature scheme="dark" />}
              </View>
            </View>
            <View style={[styles.line, layout.centered]}>
              {theme === chosen && <Icon name="check" size={20} />}
              <AppText kind={theme === chosen ? 'smallStrong' : 'small'}>
                {settings.themes[theme]}
              </AppText>
            </View>
          </AppPressable>
        ))}
      </View>
      {chosen === 'system' && (
        <AppText kind="small" tone="secondary">
          {settings.systemIs[scheme]}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  choices: {flexDirection: 'row', gap: 12},
  frame: {borderWidth: BORDER_WIDTH, borderColor: palette.secondary, borderRadius: CORNER_RADIUS},
  chosen: raised(palette.foreground, palette.softShadow),
  pressed: PRESSED,
  halves: {flexDirection: 'row', borderRadius: CORNER_RADIUS - BORDER_WIDTH, overflow: 'hidden'},
  miniature: {flex: 1, gap: 8, paddingHorizontal: 8, paddingVertical: 12},
  title: {width: '60%', height: 8},
  line: {flexDirection: 'row', alignItems: 'center', gap: 4},
  text: {flex: 1, height: 4},
  tag: {width: 8, height: 8},
}));
