import {memo} from 'react';
import {CORNER_RADIUS, themedStyles} from '../theme';
import {AppText} from './AppText';

export const Tag = memo(function Tag({label, urgent}: {label: string; urgent?: boolean}) {
  const styles = useStyles();
  return (
    <AppText
      kind="tag"
      tone={urgent ? 'background' : 'foreground'}
      style={[styles.tag, urgent && styles.urgent]}>
      {label}
    </AppText>
  );
});

const useStyles = themedStyles(palette => ({
  tag: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    flexShrink: 0,
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
    backgroundColor: palette.tag,
  },
  urgent: {backgroundColor: palette.danger},
}));
