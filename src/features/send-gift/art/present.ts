import {mirrored, recoloured, type Scene} from './pixels';
import {HEART, SMALL_HEART, SPARKLE, TWINKLE} from './trimmings';

const FLOOR = 31;

const PRESENT = mirrored([
  '....####......',
  '...#bbbp##....',
  '..#bbppppp#...',
  '..#bpp##ppp###',
  '..#ppp#mm#p#bb',
  '..#pppp##pp#pp',
  '...#ppppppp#pp',
  '.#############',
  '#wwwwww#ppp#pp',
  '#wwwww#ppp##bp',
  '#wwww#ppp#w#bp',
  '#llll##p#ll#pp',
  '.#############',
  '..#llllllll#cc',
  '..#wwwwwwww#pp',
  '..#wrrwwwww#bp',
  '..#wrrwwwww#bp',
  '..#wwwwwrrw#bp',
  '..#wwwwwrrw#bp',
  '..#wwwwwwww#bp',
  '..#wrrwwwww#bp',
  '..#wrrwwwww#bp',
  '..#wwwwwrrw#bp',
  '..#wwwwwrrw#bp',
  '..#wwwwwwww#pp',
  '..#llllllll#pp',
  '..############',
]);

const DARK_BOX = mirrored([
  '..##...',
  '.#ww#..',
  '.#www##',
  '#######',
  '#dddddw',
  '#dddddw',
  '#######',
  '.#ddddw',
  '.#ddddw',
  '.#ddddw',
  '.#ddddw',
  '.######',
]);

const COFFEE = [
  '...#######...',
  '..#wwwwwww#..',
  '#############',
  '#wwwwwwwwwll#',
  '#############',
  '.#wwwwwwwwl#.',
  '.###########.',
  '.#bbbbbbbbp#.',
  '.#bbrrbrrbp#.',
  '.#bbrrrrrbp#.',
  '.#bbbrrrbbp#.',
  '..#bbbrbbp#..',
  '..#########..',
  '..#wwwwwwl#..',
  '..#wwwwwwl#..',
  '...#######...',
];

const shadow = (width: number) => ['p'.repeat(width)];

/** A present with a big bow, against striped wrapping paper. */
export const present: Scene = {
  ground(x, y) {
    if (y >= FLOOR) return 'b';
    return (x + y) % 10 < 6 ? 'r' : 'c';
  },
  sprites: [
    [shadow(24), 29, 33],
    [shadow(12), 13, 33],
    [shadow(8), 60, 33],
    [PRESENT, 26, 6],
    [DARK_BOX, 11, 21],
    [COFFEE, 56, 17],
    [SPARKLE, 17, 5],
    [SPARKLE, 71, 11],
    [TWINKLE, 4, 17],
    [TWINKLE, 55, 3],
    [TWINKLE, 21, 14],
    [TWINKLE, 73, 24],
    [recoloured(HEART, {r: 'b'}), 5, 6],
    [recoloured(SMALL_HEART, {r: 'w'}), 60, 11],
    [recoloured(SMALL_HEART, {r: 'b'}), 65, 4],
  ],
};
