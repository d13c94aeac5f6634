import {memo} from 'react';
import {View} from 'react-native';
import {Thumbnail} from '../../entities/voucher';
import {includeItem, useImportActions, type ImportRow} from '../../features/register-voucher';
import {useStrings} from '../../shared/i18n';
import {useAppNavigation} from '../../shared/routes';
import {useAppDispatch} from '../../shared/store';
import {CORNER_RADIUS, GUTTER, TOUCH_TARGET, themedStyles} from '../../shared/theme';
import {
  AppPressable,
  AppText,
  Checkbox,
  Chip,
  Icon,
  layout,
  ListRow,
  useLargeText,
} from '../../shared/ui';
import {useRowText} from './useRowText';

const PICTURE = 48;

/** Beside the row and not inside it, so that a screen reader reaches both. */
function RowControl({item, group, twin, ticked, title}: ImportRow & {title: string}) {
  const styles = useStyles();
  const {importList} = useStrings();
  const dispatch = useAppDispatch();
  const {extend} = useImportActions();
  const day = item.reading?.expiryDate;

  if (group === 'extended' && twin && day) {
    return (
      <View style={styles.control}>
        <Chip label={importList.update} hint={title} onPress={() => extend(item, twin, day)} />
      </View>
    );
  }
  return (
    <AppPressable
      role="checkbox"
      aria-label={importList.include(title)}
      aria-checked={ticked}
      onPress={() => dispatch(includeItem(item, !ticked))}
      style={({pressed}) => [styles.control, styles.checkbox, pressed && styles.pressed]}>
      <Checkbox checked={ticked === true} />
    </AppPressable>
  );
}

export const ItemRow = memo(function ItemRow(row: ImportRow) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const large = useLargeText();
  const {title, facts, note} = useRowText(row);
  const {item, group, ticked} = row;
  const hasControl = ticked !== undefined || group === 'extended';
  const isProblem = group === 'toCheck' || group === 'failed';

  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <ListRow
          label={[title, ...facts, note].filter(Boolean).join(', ')}
          onPress={() => navigation.navigate('Review', {itemId: item.id})}>
          {item.photo || item.reading ? (
            <Thumbnail
              photo={item.photo ?? null}
              width={PICTURE}
              height={PICTURE}
              corner={CORNER_RADIUS}
            />
          ) : (
            <View style={[layout.centered, styles.noPicture]}>
              <Icon name={item.failure ? 'brokenFile' : 'hourglass'} size={26} tone="secondary" />
            </View>
          )}
          <View style={layout.fill}>
            <AppText kind="strong" numberOfLines={large ? 2 : 1}>
              {title}
            </AppText>
            {facts.length > 0 && (
              <AppText kind="small" tone="secondary">
                {facts.join(large ? '\n' : ' · ')}
              </AppText>
            )}
            {note !== undefined && (
              <AppText kind="small" tone={isProblem ? 'danger' : 'secondary'}>
                {note}
              </AppText>
            )}
          </View>
          {!hasControl && item.reading && <Icon name="right" tone="secondary" />}
        </ListRow>
      </View>
      {hasControl && <RowControl {...row} title={title} />}
    </View>
  );
});

const useStyles = themedStyles(palette => ({
  row: {flexDirection: 'row'},
  control: {justifyContent: 'center', marginLeft: -12, paddingRight: GUTTER},
  checkbox: {minWidth: TOUCH_TARGET, paddingLeft: 12},
  pressed: {backgroundColor: palette.field},
  noPicture: {
    width: PICTURE,
    height: PICTURE,
    borderRadius: CORNER_RADIUS,
    backgroundColor: palette.field,
  },
}));
