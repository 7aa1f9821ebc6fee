import * as gates from '../../src/plan/gates';

const NO_USAGE = { turboMs: 0, readAlongMs: 0, totalListenedMs: 0 };
const free = (usage = {}) => ({ isPremium: false, usage: { ...NO_USAGE, ...usage } });
const premium = (usage = {}) => ({ ...free(usage), isPremium: true });
const voice = (tier, rewardHours = null) => ({ tier, rewardHours });
const THREE_VOICES = [voice('free'), voice('free'), voice('reward', 2)];

test('the free plan has room for a third book but not a fourth', () => {
  expect([2, 3].map((count) => gates.hasRoomForBook(free(), count))).toEqual([true, false]);
});

test('the books added after the third are the read-only ones', () => {
  const books = [40, 10, 30, 20].map((addedAt) => ({ id: `added-${addedAt}`, addedAt }));

  const readOnly = books.filter((book) => gates.isReadOnly(free(), books, book.id));

  expect(readOnly.map((book) => book.id)).toEqual(['added-40']);
});

test('three free or reward voices fill the free plan', () => {
  expect(gates.hasRoomForVoice(free(), voice('free'), THREE_VOICES)).toBe(false);
});

test('a Turbo voice is outside the count of three', () => {
  expect(gates.hasRoomForVoice(free(), voice('turbo'), THREE_VOICES)).toBe(true);
});

test('premium voices kept from a lapsed plan take no room', () => {
  const kept = [voice('premium'), voice('premium'), voice('premium')];
  expect(gates.hasRoomForVoice(free(), voice('free'), kept)).toBe(true);
});

test('a reward voice says how many hours are still to go', () => {
  const lock = gates.lockOnVoice(free({ totalListenedMs: 1_800_000 }), voice('reward', 2));
  expect(lock).toEqual({ kind: 'reward', hoursToGo: 1.5 });
});

test('a reward voice unlocks at exactly its hours', () => {
  expect(gates.lockOnVoice(free({ totalListenedMs: 7_200_000 }), voice('reward', 2))).toBeNull();
});

test('Turbo stops at exactly 15 minutes', () => {
  const allowed = [899_999, 900_000].map((turboMs) => gates.mayUseTurbo(free({ turboMs })));
  expect(allowed).toEqual([true, false]);
});

test('read-along stops at exactly 20 minutes', () => {
  const allowed = [1_199_999, 1_200_000].map((ms) => gates.mayReadAlong(free({ readAlongMs: ms })));
  expect(allowed).toEqual([true, false]);
});

test('premium unlocks a reward voice that has not been earned', () => {
  expect(gates.lockOnVoice(premium(), voice('reward', 40))).toBeNull();
});
