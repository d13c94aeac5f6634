import type {PhotoFiles} from '../../src/shared/device';
import {Section, usePhone} from './parts';

export function HandOff({photos}: {photos: PhotoFiles}) {
  const {lastHandOff} = usePhone();
  return (
    <Section title="Last hand-off">
      <p>{lastHandOff?.channel ?? 'Nothing yet'}</p>
      {lastHandOff && <pre>{lastHandOff.text}</pre>}
      {lastHandOff?.photoName && (
        <img alt="Attached image" src={photos.uriOf(lastHandOff.photoName)} />
      )}
    </Section>
  );
}
