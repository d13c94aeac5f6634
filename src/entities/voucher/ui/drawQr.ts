import {correction, generate, mode} from 'lean-qr';
import {toSvgPath} from 'lean-qr/extras/svg';
import type {CodeShape} from './pathDrawing';

// Hermes has it, but React Native's types leave it out.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

// The other modes add a mark for their character set, which some scanners type out as text.
const UNMARKED_MODES = [mode.numeric, mode.alphaNumeric, mode.ascii];

/** bwip-js takes most of a frame to draw a QR code. */
export function drawQr(value: string): CodeShape {
  const bytes = new TextEncoder().encode(value);
  const code = generate(bytes.length === value.length ? value : mode.bytes(bytes), {
    minCorrectionLevel: correction.M,
    modes: UNMARKED_MODES,
  });
  return {path: toSvgPath(code), width: code.size, height: code.size};
}
