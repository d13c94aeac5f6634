import {ScrollView} from 'react-native';
import {CORNER_RADIUS, themedStyles} from '../../shared/theme';
import {AppText} from '../../shared/ui';

/** The pasted or shared text, to check the fields against. */
export function ReviewMessage({text}: {text: string}) {
  const styles = useStyles();
  return (
    <ScrollView nestedScrollEnabled style={styles.window} contentContainerStyle={styles.content}>
      <AppText kind="small" tone="secondary" selectable>
        {text.trim()}
      </AppText>
    </ScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  // It ends in mid-line, which shows that there is more to scroll to.
  window: {
    flexGrow: 0,
    maxHeight: 162,
    borderRadius: CORNER_RADIUS,
    backgroundColor: palette.field,
  },
  content: {padding: 12},
}));
