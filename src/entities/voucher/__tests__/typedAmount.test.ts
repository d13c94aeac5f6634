import {parseTypedAmount} from '..';

test.each([
  '22,700',
  '22700원',
  '₩22,700',
  '2만 2700',
  '2만2천7백 원',
  '２２７００',
  ' 22 700 KRW',
  '이만이천칠백원',
  '2만 2,700원',
])('%s is 22,700 won', typed => expect(parseTypedAmount(typed)).toEqual({won: 22_700}));

test.each([
  ['만원', {won: 10_000}],
  ['10만원권', {won: 100_000}],
  [' ', {problem: 'missing'}],
  ['0원', {problem: 'zero'}],
  ['-500', {problem: 'unreadable'}],
  ['$5', {problem: 'unreadable'}],
  ['22.700', {problem: 'ambiguous'}],
  ['22,70', {problem: 'ambiguous'}],
  ['2만 5', {problem: 'ambiguous'}],
  ['2만 27000', {problem: 'ambiguous'}],
  ['5000 3000', {problem: 'ambiguous'}],
  ['900012345678', {problem: 'tooLarge'}],
])('"%s" gives %j', (typed, expected) => expect(parseTypedAmount(typed)).toEqual(expected));
