import { chromium } from 'playwright-core';
import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium(switches = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Put Chromium on your PATH, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--disable-gpu', ...switches] });
}
