import {useState} from 'react';
import {lengthOfMessage, MESSAGE_LIMIT} from '../../../entities/gift';
import {detailedStatusOf, type Voucher} from '../../../entities/voucher';
import {useStrings} from '../../../shared/i18n';
import {failureOf} from '../../../shared/lib';
import {selectToday, useAppDispatch, useAppSelector} from '../../../shared/store';
import {ActionButton, ButtonRow, Notice, Dialog} from '../../../shared/ui';
import {handOffGift, type Channel} from '../model/handOff';

export function SendButtons({voucher, message}: {voucher: Voucher; message: string}) {
  const {gift, common} = useStrings();
  const dispatch = useAppDispatch();
  const status = detailedStatusOf(voucher, useAppSelector(selectToday));
  const [warningFor, setWarningFor] = useState<Channel>();
  const [failure, setFailure] = useState<string>();
  const cancel = () => setWarningFor(undefined);

  const send = (channel: Channel) => {
    cancel();
    setFailure(undefined);
    dispatch(handOffGift(voucher, message, channel)).catch(error =>
      setFailure(gift.notOpened(common.cause(failureOf(error)))),
    );
  };
  const tooLong = lengthOfMessage(message) > MESSAGE_LIMIT;
  const buttonFor = (channel: Channel) => ({
    label: gift.channels[channel],
    disabled: tooLong,
    onPress: () => (status === 'unused' ? send(channel) : setWarningFor(channel)),
  });

  return (
    <>
      {failure !== undefined && <Notice problem text={failure} />}
      <ButtonRow>
        <ActionButton {...buttonFor('sms')} />
        <ActionButton kind="primary" {...buttonFor('kakaoTalk')} />
      </ButtonRow>
      {warningFor && status !== 'unused' && (
        <Dialog
          title={gift.warningTitle}
          lines={[gift.warnings[status]]}
          onDismiss={cancel}
          actions={[
            {label: common.cancel, onPress: cancel},
            {label: gift.sendAnyway, kind: 'primary', onPress: () => send(warningFor)},
          ]}
        />
      )}
    </>
  );
}
