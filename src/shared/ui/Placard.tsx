import {StyleSheet, View} from 'react-native';
import {ActionButton, ButtonRow, type Action} from './ActionButton';
import {AppText} from './AppText';
import {Glyph, type GlyphName} from './glyphs/Glyph';
import {layout} from './layout';
import {Scroller} from './Page';

interface Props {
  /** Left out where the keyboard leaves no room for it. */
  glyph?: GlyphName;
  title: string;
  hint?: string;
  /** The first is the main one. */
  actions?: Action[];
}

/** Fills a screen that has nothing else to show, and says what to do next. */
export function Placard({glyph, title, hint, actions = []}: Props) {
  return (
    <Scroller contentContainerStyle={layout.centered}>
      <View style={styles.placard}>
        {glyph && <Glyph name={glyph} size={126} />}
        <AppText kind="title" role="heading" aria-level={2} centered style={styles.title}>
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText kind="small" tone="secondary" centered style={styles.hint}>
            {hint}
          </AppText>
        )}
        {actions.map((action, at) => (
          <ButtonRow key={action.label}>
            <ActionButton kind={at === 0 ? 'primary' : 'plain'} {...action} />
          </ButtonRow>
        ))}
      </View>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  placard: {
    alignItems: 'center',
    gap: 12,
    width: '100%',
    maxWidth: 296,
    paddingTop: 12,
    paddingBottom: 48,
  },
  title: {marginTop: 8},
  hint: {marginBottom: 12},
});
