import { fork } from 'node:child_process';

import { createMessageHost } from '../../src/device/pdf/messageHost';
import type { PdfHost } from '../../src/types/pdf';

/** Opens `file:` addresses. pdf.js is an ES module, which Jest cannot load, so it gets a process. */
export function createNodePdfHost(): PdfHost {
  return createMessageHost(async (_uri, events) => {
    const child = fork(require.resolve('./pdfProcess'), {
      cwd: __dirname,
      execArgv: ['--require', 'tsx/cjs'],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    child.on('message', (message) => events.onMessage(String(message)));
    child.on('error', (error) => events.onStopped(error.message));
    child.on('exit', () => events.onStopped('The pdf.js process ended'));
    return { send: (message) => child.send(message), close: () => child.kill() };
  });
}
