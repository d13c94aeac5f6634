import {existsSync, readdirSync} from 'node:fs';
import {basename} from 'node:path';
import {parse as parseProject} from '@bacons/xcode/json';
import {parse as parsePlist} from 'plist';
import {name as appName} from '../../../app.json';
import {version} from '../../../package.json';
import {FONT_FAMILIES, PALETTES} from '../../../src/shared/theme';
import {inProject, readText} from '../projectFiles';

const FONT_FILES = Object.values(FONT_FAMILIES)
  .map(face => `${face}.ttf`)
  .sort();

const appFile = (name: string) => readText(`ios/Dasseo/${name}`);
const info: any = parsePlist(appFile('Info.plist'));

const {objects}: any = parseProject(readText('ios/Dasseo.xcodeproj/project.pbxproj'));
const ofKind = (isa: string) => Object.values<any>(objects).filter(object => object.isa === isa);

function filesIn(phase: string): string[] {
  const pathsOf = ({path, children}) => path ?? children.map(id => objects[id].path);
  return ofKind(phase)[0].files.flatMap(id => pathsOf(objects[objects[id].fileRef]));
}

function stringsIn(language: string) {
  const entries = appFile(`${language}.lproj/InfoPlist.strings`).matchAll(/^"(.+)" = "(.+)";$/gm);
  return Object.fromEntries([...entries].map(([, key, text]) => [key, text]));
}

it("builds under the app's id and version, for an iOS whose Vision reads Korean", () => {
  const {buildConfigurations} = objects[ofKind('PBXNativeTarget')[0].buildConfigurationList];
  const settings = {
    PRODUCT_BUNDLE_IDENTIFIER: 'app.dasseo',
    MARKETING_VERSION: version,
    IPHONEOS_DEPLOYMENT_TARGET: '16.0',
  };
  expect(buildConfigurations.map(id => objects[id].buildSettings)).toMatchObject([
    settings,
    settings,
  ]);
});

it('links the system frameworks that its Objective-C++ imports', () => {
  expect(filesIn('PBXFrameworksBuildPhase').map(path => basename(path, '.framework'))).toEqual(
    expect.arrayContaining(['CoreGraphics', 'ImageIO', 'Photos', 'Vision']),
  );
});

it('compiles every source file', () => {
  const sources = readdirSync(inProject('ios/Dasseo')).filter(name => /\.(swift|mm?)$/.test(name));
  expect(filesIn('PBXSourcesBuildPhase').sort()).toEqual(sources.map(name => `Dasseo/${name}`));
});

it('ships the fonts, both languages and the privacy manifest', () => {
  const resources = filesIn('PBXResourcesBuildPhase');
  expect(resources.filter(path => !existsSync(inProject(`ios/${path}`)))).toEqual([]);
  expect(resources.filter(path => path.endsWith('.ttf')).map(path => basename(path))).toEqual(
    FONT_FILES,
  );
  expect(info.UIAppFonts).toEqual(FONT_FILES);
  expect(resources).toEqual(
    expect.arrayContaining([
      'Dasseo/en.lproj/InfoPlist.strings',
      'Dasseo/ko.lproj/InfoPlist.strings',
      'Dasseo/PrivacyInfo.xcprivacy',
    ]),
  );
});

it('asks for the camera and photos alone, with its name and reasons in both languages', () => {
  const reasons = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
  expect(reasons).toEqual([
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of ['CFBundleDisplayName', ...reasons]) {
    expect(stringsIn('en')[key]).toBe(info[key]);
    expect(stringsIn('ko')[key]).toMatch(/[가-힣]/);
  }
});

it('is offered a copy of any picture through "Open in"', () => {
  expect(info.CFBundleDocumentTypes).toMatchObject([{LSItemContentTypes: ['public.image']}]);
  expect(info.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

it('does not ask for more photos at each launch when its access is partial', () => {
  expect(info.PHPhotoLibraryPreventAutomaticLimitedAccessAlert).toBe(true);
});

it('declares no tracking and no collected data of its own', () => {
  expect(parsePlist(appFile('PrivacyInfo.xcprivacy'))).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

it('keeps its data out of iCloud and the Files app', () => {
  expect(appFile('AppDelegate.swift')).toMatch(
    /\.applicationSupportDirectory[^}]*isExcludedFromBackup = true/,
  );
  expect(info.UIFileSharingEnabled).toBeUndefined();
  expect(
    ofKind('XCBuildConfiguration').filter(
      ({buildSettings}) => buildSettings.CODE_SIGN_ENTITLEMENTS,
    ),
  ).toEqual([]);
});

it('starts the component that index.js registers from a scene, as iOS 27 demands', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const [, className] = scene.UISceneDelegateClassName.split('.');
  expect(appFile(`${className}.swift`)).toContain(`withModuleName: "${appName}"`);
});

it("launches on the theme's background, by day and by night", () => {
  const {colors} = JSON.parse(
    appFile(`Images.xcassets/${info.UILaunchScreen.UIColorName}.colorset/Contents.json`),
  );
  const hex = ({red, green, blue}) => `#${[red, green, blue].map(part => part.slice(2)).join('')}`;
  const byScheme = colors.map(({appearances, color}) => [
    appearances?.[0].value ?? 'light',
    hex(color.components),
  ]);
  expect(Object.fromEntries(byScheme)).toEqual({
    light: PALETTES.light.background,
    dark: PALETTES.dark.background,
  });
});
