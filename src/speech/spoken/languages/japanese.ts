import { toCardinal } from 'n2words/ja-JP';
import { wordTable } from '../../../utils/wordLists';
import { sayDigits } from '../amounts';
import type { Language } from '../language';

export const japanese: Language = {
  numberRules: [],
  decimalMark: '.',
  cardinal: toCardinal,
  decimal: (whole, digits) => `${toCardinal(whole)}点${sayDigits(digits, toCardinal)}`,
  time: (hours, minutes) => `${toCardinal(hours)}時${minutes ? `${toCardinal(minutes)}分` : ''}`,
  date: (day, month, year) => `${toCardinal(year)}年${toCardinal(month)}月${toCardinal(day)}日`,
  fraction: (numerator, denominator, whole) =>
    `${whole ? `${toCardinal(whole)}と` : ''}${toCardinal(denominator)}分の${toCardinal(numerator)}`,
  signs: wordTable(`
    &=アンド, +=プラス, −=マイナス, –=から, ==イコール, ×=かける, ÷=わる, @=アット, .=ドット, /=スラッシュ`),
  units: wordTable(`
    ¥=円, $=ドル, €=ユーロ, £=ポンド, %=パーセント, °=度, °C=度, km=キロメートル, m=メートル,
    cm=センチメートル, mm=ミリメートル, kg=キログラム, g=グラム, ml=ミリリットル, m²=平方メートル`),
};
