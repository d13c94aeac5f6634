import {mkdir} from 'node:fs/promises';
import {dirname} from 'node:path';
import sharp, {type Sharp} from 'sharp';

const SOURCE = 'assets/icon.svg';
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Dasseo/Images.xcassets/AppIcon.appiconset';
const BACKGROUND = '#FAF6EA';
const PIXELS_PER_DP = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
/** Android tints these by their opacity alone, so the paper is cut out. */
const SILHOUETTE = '#paper { display: none } path { fill: #fff }';

function ticket(size: number, margin: number, stylesheet?: string): Sharp {
  return sharp(SOURCE, {svg: {stylesheet}})
    .resize(size, size)
    .extend({top: margin, right: margin, bottom: margin, left: margin, background: 'transparent'});
}

const icons: Record<string, Sharp> = {
  // The App Store refuses an icon with an alpha channel. iOS puts the dark one on its own ground.
  [`${IOS}/icon.png`]: ticket(896, 64)
    .composite([
      {
        input: {create: {width: 1024, height: 1024, channels: 3, background: BACKGROUND}},
        blend: 'dest-over',
      },
    ])
    .removeAlpha(),
  [`${IOS}/icon-dark.png`]: ticket(896, 64),
};

for (const [density, dp] of Object.entries(PIXELS_PER_DP)) {
  // A layer is 108 dp wide, and only a circle of 66 dp is safe from the launcher's mask.
  const layer = (stylesheet?: string) => ticket(64 * dp, 22 * dp, stylesheet);
  icons[`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`] = layer();
  icons[`${ANDROID}/mipmap-${density}/ic_launcher_monochrome.png`] = layer(SILHOUETTE);
  icons[`${ANDROID}/drawable-${density}/ic_notification.png`] = ticket(24 * dp, 0, SILHOUETTE);
}

async function writeIcons(): Promise<void> {
  for (const [path, icon] of Object.entries(icons)) {
    await mkdir(dirname(path), {recursive: true});
    await icon.png({compressionLevel: 9}).toFile(path);
  }
  console.log(`Wrote ${Object.keys(icons).length} icons from ${SOURCE}`);
}

void writeIcons();
