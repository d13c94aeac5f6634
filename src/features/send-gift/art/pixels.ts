/** Rows of pixels, each a letter of `INKS`. A dot lets through what lies under it. */
export type Sprite = string[];

export interface Scene {
  /** The ink of each pixel that no sprite covers. */
  ground(x: number, y: number): string;
  /** From back to front. */
  sprites: [sprite: Sprite, left: number, top: number][];
}

export const COLUMNS = 80;
export const ROWS = 36;

const reversed = (row: string) => [...row].reverse().join('');

export const flipped = (sprite: Sprite): Sprite => sprite.map(reversed);

/** A symmetrical sprite, from its left half. */
export const mirrored = (half: Sprite): Sprite => half.map(row => row + reversed(row));

export const recoloured = (sprite: Sprite, inks: Record<string, string>): Sprite =>
  sprite.map(row => row.replace(/./g, ink => inks[ink] ?? ink));

function rowOf({ground, sprites}: Scene, y: number): string {
  const pixels = Array.from({length: COLUMNS}, (_, x) => ground(x, y));
  for (const [sprite, left, top] of sprites) {
    [...(sprite[y - top] ?? '')].forEach((ink, x) => {
      if (ink !== '.' && pixels[left + x]) pixels[left + x] = ink;
    });
  }
  return pixels.join('');
}

/** One SVG path for each ink, in which a pixel is one unit. */
export function pathsOf(scene: Scene): Record<string, string> {
  const paths: Record<string, string> = {};
  for (let y = 0; y < ROWS; y++) {
    for (const {0: run, index} of rowOf(scene, y).matchAll(/(.)\1*/g)) {
      const ink = run.charAt(0);
      paths[ink] = `${paths[ink] ?? ''}M${index} ${y}h${run.length}v1h-${run.length}z`;
    }
  }
  return paths;
}
