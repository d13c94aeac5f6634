import {useState, useTransition} from 'react';
import {shareToClosedApp, shareToOpenApp} from '../device/incomingShares';
import {phone, type PhoneState} from '../device/phone';
import {fillLibrary, PARTIAL_COUNT} from '../device/photoLibrary';
import {leaveAndReturn} from '../device/system';
import {changeInSettings, Section, usePhone} from './parts';

interface FileChooserProps {
  label: string;
  folder?: boolean;
  onChoose(files: File[]): void;
}

function FileChooser({label, folder, onChoose}: FileChooserProps) {
  return (
    <label>
      {label}{' '}
      <input
        type="file"
        multiple
        {...(folder && {webkitdirectory: ''})}
        onChange={({target}) => {
          if (target.files?.length) onChoose([...target.files]);
          // Or choosing the same again would be no change.
          target.value = '';
        }}
      />
    </label>
  );
}

export function LibraryControls() {
  const libraryAccess = usePhone('libraryAccess');
  const libraryCount = usePhone('libraryCount');
  const [filling, startFilling] = useTransition();
  const fill = (files: File[]) => startFilling(() => fillLibrary(files).then(leaveAndReturn));
  return (
    <Section title="Photo library">
      <p>
        <FileChooser label="Folder" folder onChoose={fill} />
        {filling ? 'Copying…' : `${libraryCount} in the library`}
      </p>
      <p>
        <label>
          Access{' '}
          <select
            value={libraryAccess}
            onChange={({target}) =>
              changeInSettings({libraryAccess: target.value as PhoneState['libraryAccess']})
            }>
            <option value="undetermined">not asked</option>
            <option>full</option>
            <option value="partial">partial (newest {PARTIAL_COUNT})</option>
            <option>denied</option>
            <option>unavailable</option>
          </select>
        </label>
      </p>
    </Section>
  );
}

export function ShareControls() {
  const [text, setText] = useState('');
  const [closed, setClosed] = useState(false);
  const share = closed ? shareToClosedApp : shareToOpenApp;
  return (
    <Section title="Share to the app">
      <p>
        <FileChooser label="Share files" onChoose={files => share({files})} />
        <label>
          <input
            type="checkbox"
            checked={closed}
            onChange={({target}) => setClosed(target.checked)}
          />
          App not running
        </label>
      </p>
      <p>
        <textarea
          aria-label="Text to share"
          value={text}
          onChange={({target}) => setText(target.value)}
        />
        <button disabled={!text} onClick={() => share({text})}>
          Share text
        </button>
      </p>
    </Section>
  );
}

export function ClipboardControls() {
  return (
    <Section title="Clipboard">
      <p>
        <textarea
          aria-label="Copied text"
          value={usePhone('clipboard')}
          onChange={({target}) => phone.set({clipboard: target.value})}
        />
      </p>
    </Section>
  );
}
