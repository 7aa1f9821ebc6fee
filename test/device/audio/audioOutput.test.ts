import { SimulatedPlayer } from '../../../dev/standIns/audio/SimulatedPlayer';
import { SimulatedPlaylist } from '../../../dev/standIns/audio/SimulatedPlaylist';
import { createAudioOutput } from '../../../src/device/audio/audioOutput';

const clips = ['a', 'b', 'c'].map((id) => ({ id, uri: id, startMs: 0 }));
const delivered = () => new Promise((resolve) => setImmediate(resolve));

/** Playing three one-second clips, with the native objects in reach. */
async function setUp() {
  const hardware = { system: 'ios', isInCall: () => false, lengthMsOf: () => 1000, sound() {} };
  const players = [];
  const playlists = [];
  const keep = (list, made) => list[list.push(made) - 1];
  const library = {
    setAudioModeAsync: async () => {},
    createAudioPlayer: (source) => keep(players, new SimulatedPlayer(hardware, source)),
    createAudioPlaylist: ({ sources }) => keep(playlists, new SimulatedPlaylist(hardware, sources)),
  };
  const reportError = jest.fn();
  const output = createAudioOutput(library, 'silence', reportError);
  output.setQueue(clips);
  output.play();
  await delivered();
  const events = [];
  output.subscribe((event) => events.push(event));
  return { output, events, players, playlists, reportError };
}

test('a clip that the native queue passes without opening is reported as failed', async () => {
  const { events, playlists } = await setUp();

  playlists[0].report({ currentIndex: 2 });
  await delivered();

  expect(events).toEqual([{ kind: 'clipFailed', clipId: 'b' }]);
});

test('a status from a queue that has been replaced is dropped', async () => {
  const { output, events, playlists } = await setUp();

  playlists[0].report({ didJustFinish: true });
  output.setQueue([{ id: 'z', uri: 'z', startMs: 0 }]);
  await delivered();

  expect(events.filter(({ clipId }) => clipId !== 'z')).toEqual([]);
});

test('a clip that has just begun is not removed from under the native queue', async () => {
  const { output, playlists } = await setUp();
  playlists[0].moveOn(1000);

  output.setQueue(clips.slice(0, 1));

  expect(playlists[0].uris).toEqual(['a', 'b']);
});

test("a reset of iOS's media services asks for the clip again", async () => {
  const { events, players } = await setUp();

  players[0].report({ mediaServicesDidReset: true });
  await delivered();

  expect(events).toContainEqual({ kind: 'clipFailed', clipId: 'a' });
});

test('anything else that stops the ticks counts as an interruption', async () => {
  const { events, players } = await setUp();

  players[0].pause();
  await delivered();

  expect(events).toEqual([{ kind: 'interrupted' }]);
});

test('a silent player that fails is reported', async () => {
  const { players, reportError } = await setUp();

  players[0].report({ error: 'Decoder lost' });
  await delivered();

  expect(reportError).toHaveBeenCalledTimes(1);
});

test('a silent player that fails is replaced at the next Play', async () => {
  const { output, players } = await setUp();
  players[0].report({ error: 'Decoder lost' });
  await delivered();

  output.play();

  expect(players.map(({ playing }) => playing)).toEqual([false, true]);
});
