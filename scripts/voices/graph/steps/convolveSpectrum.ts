import type { Graph } from '../graph';
import { scalarOf } from '../match';
import { integersOf } from '../protos';
import { swapTimeAndChannels } from '../signal';

/**
 * onnxruntime's STFT is slow unless a frame's length is a power of two, and Kokoro's is 20. The
 * transform is linear, so it equals a convolution whose weights are its answers to single pulses.
 * They are asked of STFT itself, at load: Kokoro reads phase from the sign of values that are zero
 * but for rounding, and textbook sines and cosines move its sound by over 2 dB.
 */
export function convolveSpectrum(graph: Graph): void {
  for (const node of graph.nodes('STFT')) {
    const [signal, ...settings] = node.inputs;
    const [hop, , frame] = settings.map((setting) => scalarOf(graph, setting));
    const [isOneSided = 1] = integersOf(node, 'onesided');
    if (!hop || !frame || !isOneSided) continue;

    const pulses = graph.add('EyeLike', [graph.add('ConstantOfShape', [[frame, frame]])]);
    const answers = graph.add('STFT', [
      graph.add('Reshape', [pulses, [frame, frame, 1]]),
      ...settings,
    ]);
    const byOutput = graph.add('Transpose', [graph.add('Reshape', [answers, [frame, 1, -1]])], {
      perm: [2, 1, 0],
    });
    const samples = graph.add('Reshape', [signal, [1, 1, -1]]);
    const spectra = swapTimeAndChannels(
      graph,
      graph.add('Conv', [samples, byOutput], { strides: [hop] }),
    );
    const bins = Math.floor(frame / 2) + 1;
    graph.replace(node.outputs[0], graph.add('Reshape', [spectra, [1, -1, bins, 2]]));
  }
}
