import {MD3LightTheme} from 'react-native-paper';
import {PALETTES, paperThemeOf} from '..';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

describe.each(Object.values(PALETTES))('the $scheme palette', palette => {
  test.each(['foreground', 'secondary', 'danger'])(
    '%s passes 4.5:1 on a page and on a field',
    tone => {
      for (const ground of [palette.background, palette.field]) {
        const ratio = luminance(palette[tone]) / luminance(ground);
        expect(Math.max(ratio, 1 / ratio)).toBeGreaterThanOrEqual(4.5);
      }
    },
  );

  test("fills every one of Paper's roles", () => {
    const {elevation, ...roles} = paperThemeOf(palette).colors;
    expect(Object.keys({elevation, ...roles}).sort()).toEqual(
      Object.keys(MD3LightTheme.colors).sort(),
    );
    expect(Object.values(palette)).toEqual(expect.arrayContaining(Object.values(roles)));
  });
});
