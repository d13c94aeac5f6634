import {Section, usePhone} from './parts';

export function HandOff() {
  const lastHandOff = usePhone('lastHandOff');
  return (
    <Section title="Last hand-off">
      <p>{lastHandOff?.channel ?? 'Nothing yet'}</p>
      {lastHandOff && <pre>{lastHandOff.text}</pre>}
      {lastHandOff?.cardUri && <img alt="Attached image" src={lastHandOff.cardUri} />}
    </Section>
  );
}
