const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async function startScreensBackend() {
  const backend = fork(require.resolve('./screensBackend.ts'), { execArgv: ['--import', 'tsx'] });
  const [{ url, failure }] = await once(backend, 'message');
  if (failure) throw new Error(failure);
  process.env.TEST_BACKEND_URL = url;

  // The backend cleans up by itself when Jest exits.
  backend.unref();
  backend.channel.unref();
};
