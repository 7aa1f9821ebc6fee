import { wordTable } from '../../../utils/wordLists';

const HIRAGANA_TO_KATAKANA = 0x60;
export const VOICED_MARK = '\u3099';
export const PLOSIVE_MARK = '\u309a';

/** In the alphabet that Kokoro learned Japanese in. */
const MORAS = wordTable(`
  ア=a, イ=i, ウ=ɯ, エ=e, オ=o, ァ=a, ィ=i, ゥ=ɯ, ェ=e, ォ=o,
  カ=ka, キ=kʲi, ク=kɯ, ケ=ke, コ=ko, ガ=ɡa, ギ=ɡʲi, グ=ɡɯ, ゲ=ɡe, ゴ=ɡo,
  サ=sa, シ=ɕi, ス=sɨ, セ=se, ソ=so, ザ=ʣa, ジ=ʥi, ズ=zɨ, ゼ=ʣe, ゾ=ʣo,
  タ=ta, チ=ʨi, ツ=ʦɨ, テ=te, ト=to, ダ=da, ヂ=ʥi, ヅ=zɨ, デ=de, ド=do,
  ナ=na, ニ=ɲi, ヌ=nɯ, ネ=ne, ノ=no, ハ=ha, ヒ=çi, フ=ɸɯ, ヘ=he, ホ=ho,
  バ=ba, ビ=bʲi, ブ=bɯ, ベ=be, ボ=bo, パ=pa, ピ=pʲi, プ=pɯ, ペ=pe, ポ=po,
  マ=ma, ミ=mʲi, ム=mɯ, メ=me, モ=mo, ヤ=ja, ユ=jɯ, ヨ=jo, ャ=ja, ュ=jɯ, ョ=jo,
  ラ=ɾa, リ=ɾʲi, ル=ɾɯ, レ=ɾe, ロ=ɾo, ワ=βa, ヮ=βa, ヰ=i, ヱ=e, ヲ=o,
  ヴ=vɯ, ヷ=va, ヸ=vʲi, ヹ=ve, ヺ=vo, ヵ=ka, ヶ=ke, ッ=ʔ, ン=ɴ, ー=ː`);
/** A small kana takes the place of the vowel before it. */
const SMALL_KANA = wordTable('ァ=a, ィ=ʲi, ゥ=ɯ, ェ=e, ォ=o, ャ=ʲa, ュ=ʲɨ, ョ=ʲo');
const GLIDES = wordTable('イ=j, ウ=β, ク=kᵝ, グ=ɡᵝ');

export function toKatakana(text: string): string {
  return text.replace(/[ぁ-ゖ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA),
  );
}

/** Always one character: a kana that cannot take the mark stays as it is. */
export function withMark(kana: string, mark: string): string {
  return (kana + mark).normalize('NFC')[0];
}

function sayMora(kana: string, small: string): string {
  const sound = MORAS.get(kana) ?? '';
  const ending = SMALL_KANA.get(small);
  if (!ending) return sound;
  if (sound.endsWith(ending.slice(-1))) return `${sound}ː`;
  return (GLIDES.get(kana) ?? sound.slice(0, -1)) + ending;
}

/** A soft consonant is not softened twice, and ン is made where the sound after it is. */
export function sayKatakana(katakana: string): string {
  return katakana
    .replace(/(.)([ァィゥェォャュョ]?)/g, (_, kana: string, small: string) => sayMora(kana, small))
    .replace(/([ʲɕʥʨɲçβj])ʲ/g, '$1')
    .replace(/ɴ(?=[mpb])/g, 'm')
    .replace(/ɴ(?=[kɡ])/g, 'ŋ')
    .replace(/ɴ(?=[ɲʨʥ])/g, 'ɲ')
    .replace(/ɴ(?=[ntdɾz])/g, 'n');
}
