import { pack, say } from './packs';

const wordsOf = (id, text) =>
  pack(id)
    .findWords(text)
    .map((word) => word.text)
    .join(' ');

describe('Chinese', () => {
  test('is split into words, with punctuation clinging', () => {
    expect(wordsOf('zh', '老师说：“我们明天出发。”')).toBe('老师 说： “我们 明天 出发。”');
  });

  test('keeps a number whole, with its sign', () => {
    expect(wordsOf('zh', '增长3.5%达到¥1,200')).toBe('增长 3.5% 达到 ¥1,200');
  });

  test('reads a character as its word requires', () => {
    expect(say('zh', '银行，行走。')).toBe('i↗nxa↗ŋ, ɕi↗ŋʦou↓.');
  });

  test('sounds the same in traditional characters', () => {
    expect(say('zh', '銀行裡沒有音樂')).toBe(say('zh', '银行里没有音乐'));
  });
});

describe('Japanese', () => {
  test('is split into words that keep their endings', () => {
    expect(wordsOf('ja', '「猫が魚を食べました。」')).toBe('「猫 が 魚 を 食べました。」');
  });

  test('says particles as they sound, not as they are spelled', () => {
    expect(say('ja', '母は東京へ')).toBe('haha βa toːkʲoː e');
  });

  test('reads an unknown loanword from its kana', () => {
    expect(say('ja', 'ミュッフェンティー')).toBe('mʲɨʔɸentʲiː');
  });

  test.each([
    ['1本', 'iʔpoɴ'],
    ['3本', 'saɴboɴ'],
    ['2人', 'ɸɯtaɾʲi'],
    ['12人', 'ʥɨːɲiɲiɴ'],
    ['600円', 'ɾoʔpʲakɯeɴ'],
    ['4月1日', 'ɕiɡaʦɨʦɨitaʨi'],
  ])('counts %s as %s', (text, expected) => {
    expect(say('ja', text).replaceAll(' ', '')).toBe(expected);
  });
});
