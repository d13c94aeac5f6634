const CELL = 2.5;
const BOX = 32;

/** A centred bitmap as one path, with a square for each `#`. */
function draw(rows: string[]): string {
  const squares = rows.flatMap((row, y) =>
    [...row].flatMap((cell, x) => {
      const left = BOX / 2 + (x - row.length / 2) * CELL;
      const top = BOX / 2 + (y - rows.length / 2) * CELL;
      return cell === '#' ? `M${left} ${top}h${CELL}v${CELL}h-${CELL}z` : [];
    }),
  );
  return squares.join('');
}

const CHEVRON = ['...##', '..##.', '.##..', '##...', '.##..', '..##.', '...##'];
const STEM = Array<string>(4).fill('....#....');

export const DRAWN = {
  check: draw(['.......##', '......##.', '##...##..', '.##.##...', '..###....', '...#.....']),
  close: draw(['##....##', '.##..##.', '..####..', '...##...', '..####..', '.##..##.', '##....##']),
  left: draw(CHEVRON),
  more: draw(['##..##..##', '##..##..##']),
  plus: draw([...STEM, '#########', ...STEM]),
  right: draw(CHEVRON.map(row => [...row].reverse().join(''))),
  select: draw([
    '....#.......',
    '#..#..######',
    '.##.........',
    '............',
    '............',
    '....#.......',
    '#..#..######',
    '.##.........',
  ]),
  sort: draw([
    '..#......#..',
    '.###.....#..',
    '#####....#..',
    '..#......#..',
    '..#......#..',
    '..#......#..',
    '..#....#####',
    '..#.....###.',
    '..#......#..',
  ]),
};
