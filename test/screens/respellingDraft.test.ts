import { draftFor, findMistakes } from '../../src/components/RespellForm/drafts';

describe('a respelling', () => {
  test('starts from the word without its punctuation', () => {
    expect(draftFor('“Niamh,”', [])).toEqual({ word: 'Niamh', sayAs: '' });
  });

  test('starts from the one already saved for that word', () => {
    const saved = { word: 'Niamh', sayAs: 'neev' };
    expect(draftFor('NIAMH!', [saved])).toBe(saved);
  });

  test.each(['', '?!', 'two words'])('cannot be for "%s"', (word) => {
    expect(findMistakes({ word, sayAs: 'neev' }).word).toMatch(/one word/);
  });
});
