import {useState} from 'react';
import type {Voucher} from '../../entities/voucher';
import {useMoves} from '../../features/move-voucher';
import {useStrings} from '../../shared/i18n';
import {Chip, Notice} from '../../shared/ui';
import {DatePrompt} from '../../widgets/month-grid';

export function ExtendOffer({voucher}: {voucher: Voucher}) {
  const {usage} = useStrings();
  const moves = useMoves();
  const [picking, setPicking] = useState(false);
  return (
    <Notice glyph="hourglass" text={usage.mayExtend}>
      <Chip label={usage.newDate} onPress={() => setPicking(true)} />
      {picking && (
        <DatePrompt
          title={usage.newDate}
          chosen={null}
          onChoose={day => moves.extend(voucher, day)}
          onClose={() => setPicking(false)}
        />
      )}
    </Notice>
  );
}
