import { say } from './say';

describe('numbers', () => {
  test.each([
    ['in 1603', 'in sixteen oh three'],
    ['since 2004', 'since two thousand and four'],
    ['he kept 1312 goats', 'he kept one thousand three hundred and twelve goats'],
    ['in 1312 monks came', 'in thirteen twelve monks came'],
    ['1756–63', 'seventeen fifty-six to sixty-three'],
    ['1756 – 1763', 'seventeen fifty-six to seventeen sixty-three'],
    ['the mid-1920s', 'the mid nineteen twenties'],
    ['the ’70s', 'the seventies'],
    ['12,050', 'twelve thousand and fifty'],
    ['−0.25', 'minus zero point two five'],
    ['the 42nd', 'the forty-second'],
    ['4¾', 'four and three quarters'],
    ['10⁶', 'ten to the sixth'],
    ['section 4.12', 'section four point twelve'],
    ['v1.10.3', 'version one point ten point three'],
    ['555-0173', 'five five five, zero one seven three'],
    ['18 / 3', 'eighteen divided by three'],
    ['2 * 5 - 1 = 9', 'two times five minus one equals nine'],
    ['1998 / 1999', 'nineteen ninety-eight nineteen ninety-nine'],
    ['5 ft 9 in high', 'five feet nine inches high'],
    ['Edward VI and Mary I died', 'Edward the sixth and Mary the first died'],
    ['room 308', 'room three oh eight'],
  ])('%s is said "%s"', (text, spoken) => {
    expect(say(text)).toBe(spoken);
  });
});

describe('money', () => {
  test.each([
    ['$3.05', 'three dollars and five cents'],
    ['£2/kg', 'two pounds per kilogram'],
    ['a $2.25-million bridge', 'a two point two five million dollar bridge'],
    ['£0.40', 'forty pence'],
    ['€7bn', 'seven billion euros'],
    ['$2 million', 'two million dollars'],
    ['two $5 bills', 'two five dollar bills'],
    ['her $90 hat', 'her ninety dollar hat'],
    ['the $90 he lent', 'the ninety dollars he lent'],
    ['$4–$6', 'four to six dollars'],
    ['£3 4s. 1d.', 'three pounds four shillings one penny.'],
  ])('%s is said "%s"', (text, spoken) => {
    expect(say(text)).toBe(spoken);
  });
});

describe('measures', () => {
  test.each([
    ['1 lb', 'one pound'],
    ['14km', 'fourteen kilometers'],
    ['a 3 kg weight', 'a three kilogram weight'],
    ['41°F', 'forty-one degrees Fahrenheit'],
    ['5–8%', 'five to eight percent'],
    ['½ mile', 'half a mile'],
    ['2 1/4 oz', 'two and a quarter ounces'],
    ['5\'4"', 'five foot four'],
    ['53°20′N', 'fifty-three degrees twenty minutes north'],
  ])('%s is said "%s"', (text, spoken) => {
    expect(say(text)).toBe(spoken);
  });
});

describe('dates and times', () => {
  test.each([
    ['Oct. 9, 1871', 'October ninth, eighteen seventy-one'],
    ['on 2 June', 'on the second of June'],
    ['1999-12-31', 'december thirty-first, nineteen ninety-nine'],
    ['at 5:00', "at five o'clock"],
    ['at 4.15pm', 'at four fifteen P M'],
    ['at 23:08', 'at twenty-three oh eight'],
    ['odds of 7:2', 'odds of seven to two'],
  ])('%s is said "%s"', (text, spoken) => {
    expect(say(text)).toBe(spoken);
  });
});

describe('Roman numerals', () => {
  test.each([
    ['George III’s son', "George the third's son"],
    ['King James I ruled', 'King James the first ruled'],
    ['I promised James I could', 'I promised James I could'],
    ['the book I lent', 'the book I lent'],
    ['see Volume I for more', 'see Volume one for more'],
    ['World War I ended', 'World War one ended'],
    ['an IV drip', 'an I V drip'],
  ])('%s is said "%s"', (text, spoken) => {
    expect(say(text)).toBe(spoken);
  });
});

describe('abbreviations', () => {
  test.each([
    ['St. Anne of Rope St.', 'saint Anne of Rope street.'],
    ['Dr. Fenn of Elm Dr.', 'doctor Fenn of Elm drive.'],
    ['No. 4 said no.', 'number four said no.'],
    ['Col. Marsh, e.g.', 'colonel Marsh, for example.'],
    ['H. G. Orrin', 'H G Orrin'],
    ['Copyright © Fenn & Co.', 'Copyright Fenn and company.'],
  ])('%s is said "%s"', (text, spoken) => {
    expect(say(text)).toBe(spoken);
  });
});

describe('capitals', () => {
  test.each([
    ['NATO and the CIA', 'nato and the C I A'],
    ['LET US IN', 'let us in'],
    ['the US envoy', 'the U S envoy'],
    ['it was NOT mine', 'it was not mine'],
    ['and on the sea\nA gull', 'and on the sea a gull'],
    ['three MPs', "three M P's"],
    ['A dose of vitamin A helps', 'a dose of vitamin A helps'],
  ])('%s is said "%s"', (text, spoken) => {
    expect(say(text)).toBe(spoken);
  });
});

describe('addresses and marks', () => {
  test.each([
    ['https://example.net/tides/1920?x=1', 'example dot net slash tides slash nineteen twenty'],
    ['example.net/a8Xq2ZkP0', 'example dot net'],
    ['ida@example.co.uk', 'ida at example dot co dot U K'],
    ['#tides', 'hashtag tides'],
    ['exports fell.”12', 'exports fell.”'],
  ])('%s is said "%s"', (text, spoken) => {
    expect(say(text)).toBe(spoken);
  });
});

describe('headings', () => {
  test.each([
    ['XLI', 'forty-one'],
    ['I. Landfall', 'one. Landfall'],
    ['BOOK I: I SAIL', 'book one: I sail'],
    ['The Part I Played', 'The Part I Played'],
    ['Appendix D', 'Appendix D'],
  ])('%s is said "%s"', (text, spoken) => {
    expect(say(text, { kind: 'heading' })).toBe(spoken);
  });
});
