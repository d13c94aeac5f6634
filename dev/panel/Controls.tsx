import {useSyncExternalStore} from 'react';
import type {NotificationPermission} from '../../src/shared/device';
import {DAY_MS} from '../../src/shared/lib';
import {clock, setClock} from '../device/clock';
import {pressBack} from '../device/system';
import {changeInSettings, Section, stamp, usePhone} from './parts';

const JUMPS = {'+1 hour': DAY_MS / 24, '+1 day': DAY_MS, '+1 week': 7 * DAY_MS};
const TEXT_PERCENTS = [100, 115, 130, 150, 200, 300];
const SWITCHES = [
  ['cameraAllowed', 'Camera allowed'],
  ['galleryAllowed', 'Gallery allowed'],
  ['kakaoTalkInstalled', 'KakaoTalk installed'],
  ['slowKakaoTalk', 'Messenger slow to open'],
  ['smsTakesImages', 'SMS takes images'],
  ['hibernates', 'Pauses unused apps'],
  ['storageFull', 'Storage full'],
] as const;

export function ClockControls() {
  const now = useSyncExternalStore(clock.onTick, () => stamp(clock.now()));
  const [next] = usePhone('pending');
  return (
    <Section title="Clock">
      <p>
        <input
          type="datetime-local"
          aria-label="Date and time"
          min="2000-01-01T00:00"
          value={now.replace(' ', 'T')}
          onChange={({target}) =>
            target.value && target.validity.valid && setClock(Date.parse(target.value))
          }
        />
        <button onClick={() => setClock(Date.now())}>Real time</button>
      </p>
      <p>
        {Object.entries(JUMPS).map(([label, span]) => (
          <button key={label} onClick={() => setClock(clock.now() + span)}>
            {label}
          </button>
        ))}
        <button disabled={!next} onClick={() => next && setClock(next.fireAt)}>
          To next reminder
        </button>
      </p>
    </Section>
  );
}

function Switch({name, label}: {name: (typeof SWITCHES)[number][0]; label: string}) {
  return (
    <label>
      <input
        type="checkbox"
        checked={usePhone(name)}
        onChange={({target}) => changeInSettings({[name]: target.checked})}
      />
      {label}
    </label>
  );
}

export function SystemControls() {
  return (
    <Section title="Phone">
      {usePhone('settingsOpened') && (
        <p role="status">The app opened the system settings. Change them here.</p>
      )}
      <p>
        <label>
          Permission to notify{' '}
          <select
            value={usePhone('notificationPermission')}
            onChange={({target}) =>
              changeInSettings({notificationPermission: target.value as NotificationPermission})
            }>
            <option value="undetermined">not asked</option>
            <option>granted</option>
            <option>denied</option>
          </select>
        </label>
      </p>
      <p>
        <label>
          Text size{' '}
          <select
            value={usePhone('textScale')}
            onChange={({target}) => changeInSettings({textScale: Number(target.value)})}>
            {TEXT_PERCENTS.map(percent => (
              <option key={percent} value={percent / 100}>
                {percent}%
              </option>
            ))}
          </select>
        </label>
      </p>
      <p>
        {SWITCHES.map(([key, label]) => (
          <Switch key={key} name={key} label={label} />
        ))}
      </p>
      <p>Screen: {usePhone('keptAwake') ? 'kept awake' : 'may sleep'}</p>
      <p>Brightness: {usePhone('fullBrightness') ? 'full' : 'normal'}</p>
      <p>
        <button onClick={pressBack}>Android ◁ key (Esc)</button>
        <button onClick={() => location.assign('?samples')}>Load samples</button>
        <button onClick={() => location.assign('?samples=1000')}>Load 1,000</button>
      </p>
    </Section>
  );
}
