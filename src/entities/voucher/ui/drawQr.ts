import {correction, generate, mode} from 'lean-qr';
import {toSvgPath} from 'lean-qr/extras/svg';

// Hermes has it, but React Native's types leave it out.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

/** The blank margin that the standard asks for, in squares. */
const QUIET = 4;
// The other modes add a mark for their character set, which some scanners type out as text.
const UNMARKED_MODES = [mode.numeric, mode.alphaNumeric, mode.ascii];

/** bwip-js takes most of a frame to draw a QR code. */
export function drawQr(value: string) {
  const bytes = new TextEncoder().encode(value);
  const code = generate(bytes.length === value.length ? value : mode.bytes(bytes), {
    minCorrectionLevel: correction.M,
    modes: UNMARKED_MODES,
  });
  const side = code.size + 2 * QUIET;
  const viewBox = [-QUIET, -QUIET, side, side].join(' ');
  const xml = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"><path d="${toSvgPath(code)}"/></svg>`;
  return {xml, width: side, height: side};
}
