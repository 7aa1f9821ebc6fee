const { TestEnvironment } = require('jest-environment-node');

// onnxruntime-node checks tensors against the host's typed arrays, not the sandbox's copies.
module.exports = class extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    Object.assign(this.global, { ArrayBuffer, BigInt64Array, Float32Array, Int32Array });
  }
};
