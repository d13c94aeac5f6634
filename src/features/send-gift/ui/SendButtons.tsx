import {useEffect} from 'react';
import {useStrings} from '../../../shared/i18n';
import {ActionButton, ButtonRow, Dialog, Notice, Spinner} from '../../../shared/ui';
import type {Gift} from '../model/handOff';
import type {Channel} from '../model/sentQuestion';
import type {CardPhoto} from '../model/useCardPhoto';
import {useSending} from '../model/useSending';

interface Props extends Gift {
  photo: CardPhoto;
  disabled: boolean;
}

export function SendButtons({photo, disabled, ...contents}: Props) {
  const {gift, common} = useStrings();
  const {opening, warnings, hitch, send, ...sending} = useSending(contents, photo);
  const latest = opening.at(-1);
  const waiting = hitch?.kind === 'cardUnready' ? hitch.channel : undefined;
  const progress = waiting ? gift.preparing : latest && gift.opening[latest];
  const cancel = {label: common.cancel, onPress: sending.cancel};
  const buttonFor = (channel: Channel) => ({
    label: gift.channels[channel],
    disabled: disabled || opening.includes(channel),
    onPress: () => send(channel),
  });

  // A tap that came before the card was complete takes effect once it is.
  useEffect(() => {
    if (waiting && disabled) sending.cancel();
    else if (waiting && photo.ready) send(waiting);
  });

  return (
    <>
      {hitch?.kind === 'notOpened' && (
        <Notice problem text={gift.notOpened(common.cause(hitch.cause))} />
      )}
      {progress && <Spinner label={progress} />}
      <ButtonRow>
        <ActionButton {...buttonFor('sms')} />
        <ActionButton kind="primary" {...buttonFor('kakaoTalk')} />
      </ButtonRow>
      {hitch?.kind === 'warnings' && (
        <Dialog
          title={gift.warningTitle}
          lines={warnings.map(warning => gift.warnings[warning])}
          onDismiss={sending.cancel}
          actions={[
            cancel,
            {
              label: gift.sendAnyway,
              kind: 'primary',
              onPress: () => sending.sendAnyway(hitch.channel),
            },
          ]}
        />
      )}
      {hitch?.kind === 'cardRefused' && (
        <Dialog
          title={gift.withoutCard}
          lines={[gift.cardRefused(common.cause(hitch.cause)), gift.textStillGoes]}
          onDismiss={sending.cancel}
          actions={[
            cancel,
            {label: gift.sendText, kind: 'primary', onPress: sending.sendTextAlone},
          ]}
        />
      )}
    </>
  );
}
