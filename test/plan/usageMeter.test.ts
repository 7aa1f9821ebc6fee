import { openMemorySqlite } from '../../dev/standIns/memorySqlite';
import { openDatabase } from '../../src/db/database';
import { openUsageMeter } from '../../src/plan/usageMeter';

const LATE_EVENING = new Date(2027, 2, 1, 23, 59).getTime();
const NEXT_MORNING = new Date(2027, 2, 2, 0, 1).getTime();

async function meterWithOneTurboMinute() {
  const db = await openDatabase(await openMemorySqlite());
  const clock = { now: () => LATE_EVENING };
  const meter = await openUsageMeter(db, clock);
  meter.add(60_000, { turbo: true, readAlong: false });
  return { db, clock, meter };
}

test('local midnight refills the day', async () => {
  const { clock, meter } = await meterWithOneTurboMinute();

  clock.now = () => NEXT_MORNING;

  expect(meter.today()).toMatchObject({ date: '2027-03-02', turboMs: 0 });
});

test('the lifetime total outlasts midnight', async () => {
  const { clock, meter } = await meterWithOneTurboMinute();

  clock.now = () => NEXT_MORNING;

  expect(meter.today().totalListenedMs).toBe(60_000);
});

test('moving the clock on and back again does not refill the day', async () => {
  const { clock, meter } = await meterWithOneTurboMinute();
  clock.now = () => NEXT_MORNING;
  meter.add(1000, { turbo: false, readAlong: false });

  clock.now = () => LATE_EVENING;

  expect(meter.today().turboMs).toBe(60_000);
});

test('saved usage is there after a restart', async () => {
  const { db, clock, meter } = await meterWithOneTurboMinute();
  await meter.save();

  const reopened = await openUsageMeter(db, clock);

  expect(reopened.today()).toMatchObject({ turboMs: 60_000, totalListenedMs: 60_000 });
});
