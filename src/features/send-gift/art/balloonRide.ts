import {flipped, mirrored, recoloured, type Scene} from './pixels';
import {SPARKLE, TWINKLE} from './trimmings';

/** The sky's inks from the top, as dawn comes up. */
const SKY = '############mmmmrrrrccccpppppbbbbbbbbb';

const BALLOON = mirrored([
  '........####',
  '.....###rrww',
  '....#rwwrrww',
  '...#rwwrrwww',
  '..#rwwwrrwww',
  '.#rrwwrrrwww',
  '.#rwwwrrrwww',
  '#rrwwwrrrwww',
  '#rrwwwrrrwww',
  '#mmpppmmmppp',
  '#rmwpwrmrwpw',
  '#rrwwwrrrwww',
  '.#rwwwrrrwww',
  '.#rrwwrrrwww',
  '..#rlwwrrwww',
  '...#mlwrrrww',
  '....#mlwrrww',
  '.....#mlmrww',
  '......#mlmml',
  '.......#####',
  '........#..w',
  '........#...',
  '.......#####',
  '.......#wwww',
  '........#plp',
  '........#lpl',
  '........####',
]);

const CLOUD = [
  '......wwww......',
  '..www.wwwww.....',
  '.wwwwwwwwwwbww..',
  'wwwwwwwwwwwwwwww',
  '.bbbbwwwbbbbbbb.',
];

const WEST_SKYLINE = [
  '.........#................',
  '.........#................',
  '.......#####..............',
  '.......#b#d#..............',
  '.......#####..............',
  '######.#b#b#..............',
  '#b##b#.#####..............',
  '######.#d#b#.#######......',
  '#d##b#.#####.#b#b#d#......',
  '########b#b#.#######......',
  '#b##d#########d#b#b#######',
  '########b#d###########b#b#',
  '#b##b#########b#d#b#######',
  '##########################',
  '##########################',
];

const EAST_SKYLINE = [
  '..............#...........',
  '..............#...........',
  '.............###..........',
  '............#b#b#.........',
  '.............###..........',
  '..............#......#####',
  '..............#......#b#b#',
  '....######....#......#####',
  '....#b##b#....#......#d#b#',
  '....######...###.....#####',
  '....#b##d#.#######...#b#b#',
  '##########################',
  '#b#b#d##b############b#d##',
  '##########################',
  '##########################',
  '##########################',
];

const ROOFS = [
  '.pppp................ppp..',
  '.pppp..ppp......pppp.ppp..',
  '####ppppppp.ppppppppp#####',
  '#b######pppp####ppp####b##',
  '##########################',
];

const MOON = ['..www..', '.www...', 'www....', 'www....', 'wwww..w', '.wwwww.', '..www..'];

/** A hot-air balloon rising over a city at dawn. */
export const balloonRide: Scene = {
  // Every other pixel looks two rows ahead, which dithers one band into the next.
  ground: (x, y) => SKY.charAt(y + 2 * ((x + y) % 2)),
  sprites: [
    [WEST_SKYLINE, 0, 21],
    [EAST_SKYLINE, 54, 20],
    [ROOFS, 26, 31],
    [CLOUD, 14, 17],
    [flipped(CLOUD), 48, 19],
    [BALLOON, 28, 2],
    [MOON, 66, 2],
    [SPARKLE, 16, 3],
    [TWINKLE, 4, 6],
    [TWINKLE, 55, 5],
    [recoloured(TWINKLE, {w: 'p'}), 26, 2],
    [['w'], 8, 3],
    [['g'], 12, 9],
    [['w'], 24, 8],
    [['g'], 49, 3],
    [['w'], 60, 2],
    [['p'], 61, 8],
    [['w'], 76, 7],
  ],
};
