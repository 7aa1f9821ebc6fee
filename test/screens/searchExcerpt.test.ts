import { leadUpTo } from '../../src/components/PassageRow/leadUpTo';

test.each([
  ['is whole near the start', 'She saw the ', 'She saw the '],
  [
    'starts at a whole word',
    'Long after midnight the fisherman noticed the ',
    '…fisherman noticed the ',
  ],
  ['is cut anywhere in Chinese', '船'.repeat(40), `…${'船'.repeat(24)}`],
  ['never halves a character', `${'𠮷'.repeat(40)}の`, `…${'𠮷'.repeat(23)}の`],
])('the text before a match %s', (_, before, shown) => {
  expect(leadUpTo(`${before}lamp.`, before.length)).toBe(shown);
});
