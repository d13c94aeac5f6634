import {StyleSheet, View} from 'react-native';
import {selectSettings, settingsChanged} from '../../../entities/settings';
import type {Voucher} from '../../../entities/voucher';
import {useStrings, type Dictionary} from '../../../shared/i18n';
import {useAppSelector} from '../../../shared/store';
import {GUTTER} from '../../../shared/theme';
import {AppText, layout, Spinner, ToggleRow, useCommit} from '../../../shared/ui';
import type {CardPhoto} from '../model/useCardPhoto';

interface Props {
  voucher: Voucher;
  photo: CardPhoto;
}

function PoliteSwitch({label}: {label: string}) {
  const {politeGifts} = useAppSelector(selectSettings);
  const commit = useCommit();
  return (
    <ToggleRow
      label={label}
      on={politeGifts}
      onPress={() => commit(settingsChanged({politeGifts: !politeGifts}))}
    />
  );
}

function photoNoteOf({voucher, photo}: Props, strings: Dictionary): string | null {
  const {photoNotes} = strings.gift;
  if (!voucher.photo) return null;
  if (photo.missing) return strings.voucher.photoMissing;
  const notes = [
    photo.needed ? photoNotes.needed : photo.uncut && photoNotes.uncut,
    voucher.differsFromPhoto && photoNotes.outdated,
  ];
  return notes.filter(Boolean).join(' ') || null;
}

export function CardOptions({voucher, photo}: Props) {
  const strings = useStrings();
  const {gift} = strings;
  const note = photoNoteOf({voucher, photo}, strings);
  if (!gift.polite && !voucher.photo) return null;
  return (
    <View style={styles.toEdges}>
      {gift.polite && <PoliteSwitch label={gift.polite.label} />}
      {voucher.photo && !photo.missing && !photo.needed && (
        <ToggleRow
          label={gift.includePhoto}
          on={photo.included}
          onPress={() => photo.include(!photo.included)}
        />
      )}
      {note && (
        <AppText kind="small" tone="secondary" style={layout.gutters}>
          {note}
        </AppText>
      )}
      {photo.cropping && <Spinner label={gift.cropping} />}
    </View>
  );
}

const styles = StyleSheet.create({toEdges: {marginHorizontal: -GUTTER}});
