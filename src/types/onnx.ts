export type Tensor =
  | { type: 'float32'; data: Float32Array; dims: readonly number[] }
  | { type: 'int64'; data: BigInt64Array; dims: readonly number[] };

export interface OnnxSession {
  /** Cannot be cancelled, and must not overlap another run. */
  run(inputs: Record<string, Tensor>): Promise<Record<string, Tensor>>;
  release(): Promise<void>;
}

export interface OnnxRuntime {
  /** `path` is a `FileStore` path. */
  load(path: string, options: { threads: number }): Promise<OnnxSession>;
}
