import {
  createContext,
  memo,
  use,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import {Pressable, View} from 'react-native';
import Swipeable, {type SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {themedStyles} from '../theme';
import type {Action} from './ActionButton';
import {Copy} from './Copy';
import {FlatRow} from './FlatRow';
import {layout} from './layout';

const Parts = createContext<{row: ReactNode; behind: ReactNode}>({row: null, behind: null});
const RowSlot = () => use(Parts).row;
const BehindSlot = () => use(Parts).behind;

interface TrackProps {
  controls: RefObject<SwipeableMethods | null>;
  onOpenChange(open: boolean): void;
}

// A Swipeable is costly to render, so it takes its content by context and sits out recycling.
const Track = memo(function Track({controls, onOpenChange}: TrackProps) {
  const styles = useStyles();
  return (
    <Swipeable
      ref={controls}
      overshootRight={false}
      rightThreshold={40}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableClose={() => onOpenChange(false)}
      renderRightActions={() => (
        <View style={styles.behind}>
          <BehindSlot />
        </View>
      )}>
      <RowSlot />
    </Swipeable>
  );
});

interface Props extends Action {
  /** Lists recycle rows, so an open one shuts when it comes to stand for something else. */
  identity: string;
  action: Action;
  destructive?: boolean;
  children: ReactNode;
}

export function SwipeRow({identity, label, onPress, action, destructive, children}: Props) {
  const styles = useStyles();
  const controls = useRef<SwipeableMethods>(null);
  const [open, setOpen] = useState(false);

  useLayoutEffect(() => {
    if (!open) return;
    const track = controls.current;
    return () => {
      track?.reset();
      setOpen(false);
    };
  }, [identity, open]);

  const row = (
    <FlatRow label={label} shortcut={action} onPress={() => open || onPress()}>
      {children}
    </FlatRow>
  );
  const behind = open && (
    <Pressable
      role="button"
      aria-label={action.label}
      onPress={() => action.onPress()}
      style={({pressed}) => [
        layout.fill,
        layout.centered,
        destructive ? styles.destructive : styles.action,
        pressed && styles.pressed,
      ]}>
      <Copy kind="strong" tone="background" centered>
        {action.label}
      </Copy>
    </Pressable>
  );
  return (
    <Parts value={{row, behind}}>
      <Track controls={controls} onOpenChange={setOpen} />
    </Parts>
  );
}

const useStyles = themedStyles(palette => ({
  behind: {width: 112},
  action: {backgroundColor: palette.foreground},
  destructive: {backgroundColor: palette.danger},
  pressed: {backgroundColor: palette.secondary},
}));
