// The whole icon set is 612 kB, so the app carries only the icons named here.
import {icons} from '@iconify-json/streamline-pixel';
import {writeFileSync} from 'node:fs';

const IN_USE = {
  alarm: 'interface-essential-alert',
  bell: 'interface-essential-notification-alert',
  bellAsleep: 'interface-essential-alarm-bell-sleep',
  bellOff: 'interface-essential-alarm-bell-off',
  bin: 'interface-essential-bin',
  brokenFile: 'interface-essential-file-error',
  calendar: 'interface-essential-calendar-date',
  camera: 'photography-camera-1',
  clipboard: 'interface-essential-message',
  coffee: 'food-drink-coffee',
  coupon: 'shopping-shipping-discount-coupon',
  cog: 'interface-essential-setting-cog',
  export: 'interface-essential-floppy-disk',
  findPhotos: 'interface-essential-search-binocular',
  gallery: 'photography-photo-image',
  home: 'interface-essential-home-2',
  hourglass: 'interface-essential-waiting-hourglass-loading',
  import: 'content-files-folder-open',
  keyboard: 'computers-devices-electronics-keyboard',
  money: 'business-money-coin-currency',
  pencil: 'interface-essential-pencil-edit-2',
  search: 'interface-essential-search-1',
  tickets: 'entertainment-events-hobbies-ticket',
  warning: 'interface-essential-alert-triangle-1',
  zoomIn: 'interface-essential-zoom-in',
  zoomOut: 'interface-essential-zoom-out',
};

/** As one path, since each costs a native view. */
function pathOf(name: string): string {
  const paths = icons.icons[name]?.body.match(/(?<= d=")[^"]+/g);
  if (!paths) throw new Error(`Streamline Pixel has no icon named ${name}`);
  // A path may start with a relative move, which counts from the origin.
  return paths.join('M0 0');
}

const extracted = Object.entries(IN_USE).map(([ours, theirs]) => [ours, pathOf(theirs)]);
writeFileSync(
  'src/shared/ui/icons/streamline.json',
  `${JSON.stringify(Object.fromEntries(extracted), null, 2)}\n`,
);
