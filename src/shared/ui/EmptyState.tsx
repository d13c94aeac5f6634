import {StyleSheet, View} from 'react-native';
import {ActionButton, ButtonRow, type Action} from './ActionButton';
import {AppText} from './AppText';
import {Icon, type IconName} from './icons/Icon';
import {layout} from './layout';
import {PageScrollView} from './Page';

interface Props {
  /** Left out where the keyboard leaves no room for it. */
  icon?: IconName;
  title: string;
  hint?: string;
  /** The first is the main one. */
  actions?: Action[];
}

/** Fills a screen that has nothing else to show, and says what to do next. */
export function EmptyState({icon, title, hint, actions = []}: Props) {
  return (
    <PageScrollView contentContainerStyle={layout.centered}>
      <View style={styles.content}>
        {icon && <Icon name={icon} size={126} />}
        <AppText kind="title" role="heading" aria-level={2} centered style={styles.title}>
          {title}
        </AppText>
        {hint !== undefined && (
          <AppText kind="small" tone="secondary" centered style={styles.hint}>
            {hint}
          </AppText>
        )}
        {actions.map((action, index) => (
          <ButtonRow key={action.label}>
            <ActionButton kind={index === 0 ? 'primary' : 'plain'} {...action} />
          </ButtonRow>
        ))}
      </View>
    </PageScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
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
