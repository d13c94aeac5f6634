import {View} from 'react-native';
import {useSummary, type Voucher} from '../../entities/voucher';
import {BORDER_WIDTH, CORNER_RADIUS, themedStyles} from '../../shared/theme';
import {AppText, layout} from '../../shared/ui';

/** Marks a ticket that can't be spent. It lies across the ticket's top edge, clear of the bars. */
export function Stamp({voucher}: {voucher: Voucher}) {
  const styles = useStyles();
  const {status, tag, when} = useSummary(voucher);
  if (status === 'unused') return null;
  return (
    <View style={[layout.row, styles.overEdge]}>
      <AppText kind="smallStrong" style={[layout.fill, styles.when]}>
        {when}
      </AppText>
      <View aria-hidden style={styles.stamp}>
        <AppText kind="title" tone="danger" style={styles.word}>
          {tag.label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  overEdge: {zIndex: 1, marginBottom: -20},
  when: {marginBottom: 12},
  stamp: {
    marginRight: 8,
    padding: 2,
    borderWidth: 2 * BORDER_WIDTH,
    borderColor: palette.danger,
    borderRadius: CORNER_RADIUS,
    backgroundColor: palette.background,
    transform: [{rotate: '3deg'}],
  },
  word: {
    paddingHorizontal: 8,
    borderWidth: 1,
    borderColor: palette.danger,
    borderRadius: 2,
    textTransform: 'uppercase',
  },
}));
