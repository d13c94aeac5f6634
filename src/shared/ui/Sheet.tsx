import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {use, type ReactNode} from 'react';
import {View} from 'react-native';
import {Portal} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStrings} from '../i18n';
import {CORNER_RADIUS, GUTTER, BORDER_WIDTH, themedStyles} from '../theme';
import {Backdrop} from './Backdrop';
import {AppText} from './AppText';
import {IconOnlyButton} from './IconOnlyButton';
import {layout} from './layout';
import {OVERLAY_SPRING, useOverlay} from './overlays';
import {ScreenFocusContext} from './screenFocus';

interface Props {
  title: string;
  onDismiss(): void;
  children: ReactNode;
}

function Panel({title, onDismiss, children}: Props) {
  const styles = useStyles();
  const {common} = useStrings();
  const {top, bottom} = useSafeAreaInsets();
  useOverlay(onDismiss);
  return (
    <Portal>
      <Backdrop onPress={onDismiss} />

      <BottomSheet
        enablePanDownToClose
        enableOverDrag={false}
        topInset={top}
        animationConfigs={OVERLAY_SPRING}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={null}
        backgroundComponent={null}
        onClose={onDismiss}>
        <BottomSheetScrollView>
          <View
            role="dialog"
            aria-modal
            accessibilityViewIsModal
            aria-label={title}
            onAccessibilityEscape={onDismiss}
            style={[styles.sheet, {paddingBottom: bottom + 20}]}>
            <View style={[layout.row, styles.titleBar]}>
              <AppText kind="title" role="heading" style={layout.fill}>
                {title}
              </AppText>
              <IconOnlyButton icon="close" label={common.close} onPress={onDismiss} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Portal>
  );
}

/** A bottom sheet, shown while it is mounted. It waits while a share opens a screen over its own. */
export function Sheet(props: Props) {
  return use(ScreenFocusContext) && <Panel {...props} />;
}

const useStyles = themedStyles(palette => ({
  sheet: {
    borderWidth: BORDER_WIDTH,
    borderBottomWidth: 0,
    borderColor: palette.foreground,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    backgroundColor: palette.background,
  },
  titleBar: {paddingLeft: GUTTER, padding: 12},
}));
