import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CORNER_RADIUS, GUTTER, BORDER_WIDTH, themedStyles} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './icons/Icon';
import {layout} from './layout';

interface Props {
  title?: string;
  text: string;
  icon?: IconName;
  problem?: boolean;
  /** Keeps the gutters itself, among rows that reach the screen's edges. */
  inset?: boolean;
  children?: ReactNode;
}

export function Notice({title, text, icon = 'warning', problem, inset, children}: Props) {
  const styles = useStyles();
  const tone = problem ? 'danger' : 'secondary';
  return (
    <View
      role={problem ? 'alert' : undefined}
      style={[styles.notice, problem && styles.problem, inset && styles.inset]}>
      <View style={layout.row}>
        <Icon name={icon} tone={tone} />
        <View style={layout.fill}>
          {title !== undefined && <AppText kind="strong">{title}</AppText>}
          <AppText kind="small" tone={tone}>
            {text}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  notice: {
    gap: 12,
    padding: 12,
    borderWidth: BORDER_WIDTH,
    borderColor: palette.tag,
    borderRadius: CORNER_RADIUS,
  },
  inset: {marginHorizontal: GUTTER, marginTop: 4, marginBottom: 8},
  problem: {borderColor: palette.danger},
}));
