import { exposeTiming } from '../../../../scripts/voices/graph/steps/exposeTiming';
import { rewritten, run, tensorOf, tinyModel } from './tinyGraph';

function countingFrames(graph, durations, step) {
  const total = graph.add('ReduceSum', [durations], { keepdims: 0 });
  return graph.add('Range', [graph.scalar(0), total, graph.scalar(step)]);
}

const likePiper = tinyModel((graph, input) => countingFrames(graph, graph.add('Ceil', [input]), 1));

/** Its sounds, pitch and energy each say which frame of the whole sentence they are. */
const likeKokoro = tinyModel((graph, input) => {
  const durations = graph.add('Clip', [graph.add('Round', [input]), graph.scalar(1)]);
  const sounds = graph.add('Reshape', [countingFrames(graph, durations, 1), [1, 1, -1]]);
  const curve = () => {
    const halves = graph.add('Reshape', [countingFrames(graph, durations, 0.5), [1, -1]]);
    return graph.add(
      'Conv',
      [graph.add('Unsqueeze', [halves, [1]]), graph.floats([1], [1, 1, 1])],
      { strides: [2] },
    );
  };
  return graph.add('Concat', [sounds, curve(), curve()], { axis: 1 });
});

async function speak(model, predicted, limits) {
  const input = tensorOf(predicted, [1, predicted.length]);
  const { waveform, durations } = await run(rewritten(model, exposeTiming), input, {
    frame_limits: tensorOf(limits),
  });
  return { waveform: [...waveform.data], durations: [...durations.data] };
}

test("Piper's durations are its prediction rounded up", async () => {
  expect(await speak(likePiper, [0.2, 2.1], [99, 99])).toEqual({
    durations: [1, 3],
    waveform: [0, 1, 2, 3],
  });
});

test("Kokoro's durations are rounded and never under one frame", async () => {
  expect((await speak(likeKokoro, [0.2, 2.1], [99, 99])).durations).toEqual([1, 2]);
});

test('a token limited to no frames costs no audio', async () => {
  expect(await speak(likePiper, [4, 2], [0, 99])).toEqual({ durations: [0, 2], waveform: [0, 1] });
});

test("Kokoro keeps a limited token's last frames, with the whole sentence's pitch", async () => {
  const kept = [2, 5, 6];

  expect(await speak(likeKokoro, [3, 2, 2], [1, 0, 99])).toEqual({
    durations: [1, 0, 2],
    waveform: [...kept, ...kept, ...kept],
  });
});

test('a model that predicts no durations is refused', () => {
  const model = tinyModel((graph, input) => graph.add('Neg', [input]));

  expect(() => rewritten(model, exposeTiming)).toThrow('cannot time words');
});
