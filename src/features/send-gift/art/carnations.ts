import {mirrored, recoloured, type Scene} from './pixels';
import {HEART, SMALL_HEART, TWINKLE} from './trimmings';

const TABLE = 31;

const CARNATION = [
  '....m.mmm.m....',
  '...mcmcccmcm...',
  '.mmcrcrrrcrcmm.',
  'mccmrrrmrrrmccm',
  '.mrrmrrmrrmrrm.',
  'mcrrccmcmccrrcm',
  '.mmrrrrrrrrrmm.',
  '..mrrmrrrmrrm..',
  '...mmrmrmrmm...',
  '.....mmmmm.....',
  '......ddd......',
  '......ddd......',
];

const STEMS = mirrored([
  '............d',
  '............d',
  '............d',
  '............d',
  '............d',
  '.dd.....gg..d',
  '..dd.....gg.d',
  '....dd....ggd',
  '.gggg.dd....d',
  '..ggggg.dd..d',
]);

const VASE = mirrored([
  '.######',
  '.#wwwww',
  '..#rrrr',
  '.#wwwwr',
  '#wwwwrr',
  '#wwwrrw',
  '#wwwrww',
  '#lwwwww',
  '.#lllll',
  '..#####',
]);

const LETTER = [
  '#################',
  '##wwwwwwwwwwwww##',
  '#wgwwwwwwwwwwwgw#',
  '#wwggwwwwwwwggww#',
  '#wwwwgrrwrrgwwww#',
  '#wwwwwrrrrrwwwww#',
  '#wwwwgwrrrwgwwww#',
  '#wwggwwwrwwwggww#',
  '#wgwwwwwwwwwwwgw#',
  '#lllllllllllllll#',
  '#################',
];

const TEACUP = [
  '.....g...g......',
  '....g...g.......',
  '....g...g.......',
  '.....g...g......',
  '................',
  '.############...',
  '.#wwwwwwwwwl###.',
  '.#rrrrrrrrrm#..#',
  '.#wwwwwwwwwl#..#',
  '.#wwwwwwwwwl###.',
  '..#wwwwwwwl#....',
  '...#wwwwll#.....',
  '##############..',
  '.############...',
];

const PINK_CARNATION = recoloured(CARNATION, {m: 'c', r: 'p', c: 'b'});

/** Carnations, which in Korea say thank you, with a letter and a cup of tea. */
export const carnations: Scene = {
  ground(x, y) {
    if (y >= TABLE) return 'p';
    return Math.floor((x + 2) / 4) % 2 ? 'w' : '-';
  },
  sprites: [
    [STEMS, 27, 14],
    [PINK_CARNATION, 21, 7],
    [PINK_CARNATION, 44, 7],
    [CARNATION, 32, 2],
    [VASE, 33, 24],
    [LETTER, 7, 23],
    [TEACUP, 58, 20],
    [HEART, 9, 12],
    [HEART, 66, 6],
    [recoloured(SMALL_HEART, {r: 'p'}), 4, 5],
    [recoloured(SMALL_HEART, {r: 'p'}), 73, 15],
    [recoloured(TWINKLE, {w: 'p'}), 17, 3],
    [recoloured(TWINKLE, {w: 'p'}), 58, 2],
  ],
};
