import {existsSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';
import {name as appName} from '../../../app.json';
import {dependencies} from '../../../package.json';
import {PALETTES} from '../../../src/shared/theme';
import {inProject, readText} from '../projectFiles';

const SOURCES = 'android/app/src';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const xml = (path: string) => parser.parse(readText(path), true);
const resource = (path: string) => xml(`${SOURCES}/main/res/${path}.xml`);
const all = elements => [elements ?? []].flat();

const {manifest} = xml(`${SOURCES}/main/AndroidManifest.xml`);

function libraryManifests() {
  return Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(path => existsSync(inProject(path)))
    .map(xml);
}

/** As Gradle merges them, less the libraries that it fetches from Maven. */
function permissionsOf(buildType: string) {
  const own = ['main', buildType].map(set => xml(`${SOURCES}/${set}/AndroidManifest.xml`));
  const declared = [...own, ...libraryManifests()].flatMap(file =>
    all(file.manifest['uses-permission']),
  );
  const kept = new Set<string>(declared.map(({name}) => name));
  declared.filter(({node}) => node === 'remove').forEach(({name}) => kept.delete(name));
  return [...kept].map(name => name.replace('android.permission.', '')).sort();
}

it('has no internet permission in a release, nor any that it has no use for', () => {
  expect(permissionsOf('release')).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VISUAL_USER_SELECTED',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

it('reads storage only where there is no permission for images alone', () => {
  const storage = manifest['uses-permission'].find(({name}) =>
    name.endsWith('READ_EXTERNAL_STORAGE'),
  );
  expect(storage.maxSdkVersion).toBe('32');
});

it('takes shared pictures and text in its one activity', () => {
  const {launchMode, 'intent-filter': filters} = manifest.application.activity;
  const types = filters.map(({action, data}) => [
    action.name,
    all(data).map(each => each.mimeType),
  ]);
  expect(Object.fromEntries(types)).toMatchObject({
    'android.intent.action.SEND': ['image/*', 'text/plain'],
    'android.intent.action.SEND_MULTIPLE': ['image/*'],
  });
  expect(launchMode).toBe('singleTask');
});

it('can reach Metro in a debug build', () => {
  expect(permissionsOf('debug')).toContain('INTERNET');
});

it.each(['cloud-backup', 'device-transfer'])('gives nothing to a %s', route => {
  const {allowBackup, dataExtractionRules} = manifest.application;
  expect(allowBackup).toBe('false');
  expect(resource(dataExtractionRules.slice(1))['data-extraction-rules'][route]).toEqual({
    exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({
      domain,
      path: '.',
    })),
  });
});

it('can see KakaoTalk and the SMS app', () => {
  expect(manifest.queries).toEqual({
    package: {name: 'com.kakao.talk'},
    intent: [
      {action: {name: 'android.provider.Telephony.SMS_DELIVER'}},
      {action: {name: 'android.intent.action.SENDTO'}, data: {scheme: 'smsto'}},
    ],
  });
});

it('keeps its activity through a change of theme or language', () => {
  const handled = manifest.application.activity.configChanges.split('|');
  expect(handled).toEqual(expect.arrayContaining(['uiMode', 'locale', 'layoutDirection']));
});

it('starts the component that index.js registers', () => {
  expect(readText(`${SOURCES}/main/java/app/dasseo/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${appName}"`,
  );
});

it.each([
  ['values', 'Dasseo'],
  ['values-ko', '다써'],
])('is named in %s', (folder, name) => {
  expect(resource(`${folder}/strings`).resources.string).toEqual({name: 'app_name', '#text': name});
});

it.each([
  ['values', PALETTES.light.background],
  ['values-night', PALETTES.dark.background],
])("launches on the theme's background in %s", (folder, background) => {
  expect(resource(`${folder}/colors`).resources.color).toContainEqual({
    name: 'background',
    '#text': background,
  });
  const painted = resource('values/styles').resources.style.item.filter(
    item => item['#text'] === '@color/background',
  );
  expect(painted.map(({name}) => name)).toEqual(
    expect.arrayContaining(['android:windowBackground', 'android:windowSplashScreenBackground']),
  );
});

it.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])('has every icon at %s', density => {
  const {foreground, monochrome} = resource('mipmap-anydpi/ic_launcher')['adaptive-icon'];
  const files = [foreground.drawable, monochrome.drawable, '@drawable/ic_notification'].map(
    name => `${SOURCES}/main/res/${name.slice(1).replace('/', `-${density}/`)}.png`,
  );
  expect(files.filter(path => !existsSync(inProject(path)))).toEqual([]);
});
