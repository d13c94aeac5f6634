import {StyleSheet} from 'react-native';

export const GUTTER = 20;
export const CORNER_RADIUS = 8;
export const BORDER_WIDTH = 2;
export const SHADOW_OFFSET = 4;
export const TOUCH_TARGET = 44;

// Each is both the file's name (Android) and the PostScript name (iOS).
export const FONT_FAMILIES = {
  pixel: 'Galmuri11-Bold',
  plain: 'NanumGothicCoding',
  bold: 'NanumGothicCoding-Bold',
};

const textStyle = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const TEXT_STYLES = StyleSheet.create({
  hero: textStyle(FONT_FAMILIES.pixel, 48, 60),
  title: textStyle(FONT_FAMILIES.pixel, 24, 32),
  tag: textStyle(FONT_FAMILIES.pixel, 12, 16),
  digits: textStyle(FONT_FAMILIES.bold, 28, 36),
  heading: textStyle(FONT_FAMILIES.bold, 20, 28),
  section: textStyle(FONT_FAMILIES.bold, 18, 24),
  strong: textStyle(FONT_FAMILIES.bold, 16, 24),
  plain: textStyle(FONT_FAMILIES.plain, 16, 24),
  smallStrong: textStyle(FONT_FAMILIES.bold, 14, 20),
  small: textStyle(FONT_FAMILIES.plain, 14, 20),
  tinyStrong: textStyle(FONT_FAMILIES.bold, 12, 16),
  tiny: textStyle(FONT_FAMILIES.plain, 12, 16),
});

export const raised = (border: string, shadow = border) => ({
  borderWidth: BORDER_WIDTH,
  borderColor: border,
  borderRadius: CORNER_RADIUS,
  boxShadow: `${SHADOW_OFFSET}px ${SHADOW_OFFSET}px 0px ${shadow}`,
});

export const PRESSED = {
  transform: [{translateX: SHADOW_OFFSET}, {translateY: SHADOW_OFFSET}],
  boxShadow: 'none',
};
