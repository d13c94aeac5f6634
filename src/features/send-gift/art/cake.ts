import {flipped, mirrored, recoloured, type Scene} from './pixels';
import {SPARKLE, TWINKLE} from './trimmings';

const TABLE = 30;

const CAKE = mirrored([
  '.......##########',
  '......#wwwwwwwwww',
  '......#wwwwwwwwww',
  '......#wpwwwppwww',
  '......#pppwppppwp',
  '...##.#pppppppppp',
  '..#rr##pppppppppp',
  '..#rw##cccccccccc',
  '..###############',
  '.#wwwwwwwwwwwwwww',
  '.#wwwwwwwwwwwwwww',
  '.#wrwwwrrwwwwrwww',
  '.#rrrwrrrrwwrrrwr',
  '.#rrrrrrrrrrrrrrr',
  '.#bbbbbbbbbbbbbbb',
  '.#rrrrrrrrrrrrrrr',
  '.#mmmmmmmmmmmmmmm',
  '#################',
  '#wwwwwwwwwwwwwwww',
  '.################',
]);

const CANDLE = ['..r.', '.rr.', 'rrwr', 'rwwr', '.rr.', '.##.', '#ww#', '#wr#', '#rw#', '#ww#'];

const BALLOON = [
  '...####...',
  '..#rrrr#..',
  '.#rwwrrr#.',
  '#rwrrrrrr#',
  '#rwrrrrrr#',
  '#rrrrrrrm#',
  '#rrrrrrrm#',
  '.#rrrrrm#.',
  '..#rrmm#..',
  '...#rm#...',
  '....##....',
  '...####...',
  '....d.....',
  '....d.....',
  '.....d....',
  '.....d....',
  '.....d....',
  '....d.....',
  '....d.....',
];

const BUNTING = [
  '........................ddd',
  '................dddddddd...',
  '........dddddddd.ppppp.....',
  'dddddddd.wwwww...ppppp.....',
  '.rrrrr...wwwww....ppp......',
  '.rrrrr....www......p.......',
  '..rrr......w...............',
  '...r.......................',
];

const PINK_BALLOON = recoloured(BALLOON, {r: 'p', m: 'c'});
const WHITE_BALLOON = recoloured(BALLOON, {r: 'w', m: 'l'});

/** A cake with lit candles on a checked cloth, between balloons. */
export const cake: Scene = {
  ground(x, y) {
    if (y < TABLE) return 'b';
    const stripes = (Math.floor(x / 2) % 2) + (Math.floor(y / 2) % 2);
    return 'wpc'.charAt(stripes);
  },
  sprites: [
    [BUNTING, 0, 0],
    [flipped(BUNTING), 53, 0],
    [WHITE_BALLOON, 3, 11],
    [BALLOON, 10, 8],
    [BALLOON, 67, 11],
    [PINK_BALLOON, 60, 8],
    [CANDLE, 32, 4],
    [CANDLE, 38, 4],
    [CANDLE, 44, 4],
    [CAKE, 23, 14],
    [SPARKLE, 23, 8],
    [TWINKLE, 52, 6],
    [TWINKLE, 55, 13],
    [['r'], 28, 4],
    [['r'], 51, 11],
    [['p'], 20, 22],
    [['r'], 60, 24],
    [['p'], 11, 25],
    [['p'], 76, 26],
  ],
};
