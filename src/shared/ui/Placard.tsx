import {StyleSheet, View} from 'react-native';
import {ActionButton, ButtonRow, type Action} from './ActionButton';
import {Copy} from './Copy';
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
        <Copy kind="title" role="heading" aria-level={2} centered style={styles.title}>
          {title}
        </Copy>
        {hint !== undefined && (
          <Copy kind="small" tone="secondary" centered style={styles.hint}>
            {hint}
          </Copy>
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
