import {disassemble, getChoseong} from 'es-hangul';
import {searchKeyOf} from '../../shared/lib';

/** Converts each distinct letter once. Whole texts would cost the first keystroke two frames. */
function letterByLetter(convert: (letter: string) => string) {
  const converted = new Map<string, string>();
  function convertNew(letter: string) {
    const result = searchKeyOf(convert(letter)).normalize('NFD');
    converted.set(letter, result);
    return result;
  }
  return (text: string) => {
    let result = '';
    for (const letter of text.normalize('NFC')) {
      result += converted.get(letter) ?? convertNew(letter);
    }
    return result;
  };
}

/** The keys that type this text. On the way to 아이 a keyboard shows 앙, which must match too. */
export const keystrokesOf = letterByLetter(disassemble);

/** ㅅㅌㅂㅅ for 스타벅스. */
export const initialsOf = letterByLetter(letter => getChoseong(letter, {keepNonHangul: true}));
