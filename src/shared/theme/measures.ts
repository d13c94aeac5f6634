import {StyleSheet} from 'react-native';

export const GUTTER = 20;
export const CORNER = 8;
export const OUTLINE = 2;
export const LIFT = 4;
export const TARGET = 44;

// Each is both the file's name (Android) and the PostScript name (iOS).
export const FACES = {
  pixel: 'Galmuri11-Bold',
  plain: 'NanumGothicCoding',
  bold: 'NanumGothicCoding-Bold',
};

const lettering = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const LETTERING = StyleSheet.create({
  hero: lettering(FACES.pixel, 48, 60),
  title: lettering(FACES.pixel, 24, 32),
  tag: lettering(FACES.pixel, 12, 16),
  digits: lettering(FACES.bold, 28, 36),
  heading: lettering(FACES.bold, 20, 28),
  strong: lettering(FACES.bold, 16, 24),
  plain: lettering(FACES.plain, 16, 24),
  smallStrong: lettering(FACES.bold, 14, 20),
  small: lettering(FACES.plain, 14, 20),
  tinyStrong: lettering(FACES.bold, 12, 16),
  tiny: lettering(FACES.plain, 12, 16),
});

export const raised = (border: string, shadow = border) => ({
  borderWidth: OUTLINE,
  borderColor: border,
  borderRadius: CORNER,
  boxShadow: `${LIFT}px ${LIFT}px 0px ${shadow}`,
});

export const SUNK = {transform: [{translateX: LIFT}, {translateY: LIFT}], boxShadow: 'none'};
