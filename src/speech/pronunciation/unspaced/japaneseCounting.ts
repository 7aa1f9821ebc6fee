import { wordTable } from '../../../utils/wordLists';
import { PLOSIVE_MARK, VOICED_MARK, withMark } from './kana';

interface Reading {
  text: string;
  katakana: string;
}

/** A numeral and a counter whose readings follow no rule, with a space between the two. */
const IRREGULAR = wordTable(`
  四人=ヨ ニン, 四年=ヨ ネン, 四円=ヨ エン, 四時=ヨ ジ, 七時=シチ ジ, 九時=ク ジ, 四時間=ヨ ジカン,
  九時間=ク ジカン, 四月=シ ガツ, 七月=シチ ガツ, 九月=ク ガツ, 四日=ヨッ カ, 三千=サン ゼン,
  何千=ナン ゼン, 三階=サン ガイ, 三軒=サン ゲン`);
/** The same, but only when the numeral is the whole number. */
const IRREGULAR_ALONE = wordTable(`
  一人=ヒト リ, 二人=フタ リ, 二日=フツ カ, 三日=ミッ カ, 五日=イツ カ, 六日=ムイ カ, 七日=ナノ カ,
  八日=ヨー カ, 九日=ココノ カ, 十日=トー カ, 一つ=ヒト ツ, 二つ=フタ ツ, 三つ=ミッ ツ, 四つ=ヨッ ツ,
  五つ=イツ ツ, 六つ=ムッ ツ, 七つ=ナナ ツ, 八つ=ヤッ ツ, 九つ=ココノ ツ`);
const NUMERALS = wordTable(`
  一=イチ, 二=ニ, 三=サン, 四=ヨン, 五=ゴ, 六=ロク, 七=ナナ, 八=ハチ, 九=キュー, 十=ジュー, 百=ヒャク,
  千=セン, 万=マン, 何=ナン`);
const COUNTERS = wordTable(`
  百=ヒャク, 千=セン, 兆=チョー, 月=ガツ, 日=ニチ, 人=ニン, 年=ネン, 時=ジ, 分=フン, 分間=フンカン,
  本=ホン, 杯=ハイ, 匹=ヒキ, 歩=ホ, 発=ハツ, 泊=ハク, 回=カイ, 階=カイ, 個=コ, 軒=ケン, 件=ケン,
  ヶ月=カゲツ, か月=カゲツ, カ月=カゲツ, 巻=カン, 歳=サイ, 冊=サツ, 章=ショー, 週間=シューカン,
  世紀=セーキ, 点=テン, 頭=トー, 通=ツー`);
const STARTS_WITH_K_OR_H = /^[カキクケコハヒフヘホ]/;
const STARTS_WITH_S_OR_T = /^[サシスセソタチツテト]/;
/** After ン, the "h" of these counters becomes "b". That of the others becomes "p". */
const VOICED_AFTER_N = ['ヒャク', 'ホン', 'ハイ', 'ヒキ'];

/** Turns a first "h" into "b" or "p". */
function marked(katakana: string, mark: string): string {
  return katakana.replace(/^[ハヒフヘホ]/, (kana) => withMark(kana, mark));
}

/** Whether the numeral's last syllable gives way to the counter's first sound. */
function isClipped(numeral: string, counter: string): boolean {
  if (STARTS_WITH_K_OR_H.test(counter)) return /(?:チ|ジュー|ク)$/.test(numeral);
  return STARTS_WITH_S_OR_T.test(counter) && /(?:チ|ジュー)$/.test(numeral);
}

function joinRegularly(numeral: string, counter: string): string[] {
  if (isClipped(numeral, counter)) {
    return [`${numeral.slice(0, -1)}ッ`, marked(counter, PLOSIVE_MARK)];
  }
  if (!numeral.endsWith('ン')) return [numeral, counter];
  if (!VOICED_AFTER_N.includes(counter)) return [numeral, marked(counter, PLOSIVE_MARK)];
  return [numeral, numeral === 'ヨン' ? counter : marked(counter, VOICED_MARK)];
}

/** Each word's reading once numerals and counters have changed each other: ichi, hon to ippon. */
export function readingsWithCounting(words: Reading[]): string[] {
  const readings = words.map((word) => word.katakana);
  for (let index = 0; index + 1 < words.length; index++) {
    const plainNumeral = NUMERALS.get(words[index].text);
    if (!plainNumeral) continue;
    const pair = words[index].text + words[index + 1].text;
    const before = words[index - 1]?.text ?? '';
    const isAlone = !NUMERALS.has(before);
    const irregular = IRREGULAR.get(pair) ?? (isAlone ? IRREGULAR_ALONE.get(pair) : undefined);
    const counter = COUNTERS.get(words[index + 1].text);
    // 百 and 千 may have been changed already, as counters of the numeral before.
    const numeral = !isAlone && COUNTERS.has(words[index].text) ? readings[index] : plainNumeral;

    if (before + pair === '二十日') readings.splice(index - 1, 3, 'ハ', 'ツ', 'カ');
    else if (before.endsWith('月') && pair === '一日') readings.splice(index, 2, 'ツイ', 'タチ');
    else if (irregular) readings.splice(index, 2, ...irregular.split(' '));
    else if (counter) readings.splice(index, 2, ...joinRegularly(numeral, counter));
  }
  return readings;
}
