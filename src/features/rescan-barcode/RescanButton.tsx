import {useStrings} from '../../shared/i18n';
import {Chip, Spinner} from '../../shared/ui';

export function RescanButton({busy, onPress}: {busy: boolean; onPress(): void}) {
  const {edit, review} = useStrings();
  return busy ? <Spinner label={review.reading} /> : <Chip label={edit.rescan} onPress={onPress} />;
}
