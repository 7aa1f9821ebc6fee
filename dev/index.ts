// The browser preview's entry point.
import { registerRootComponent } from 'expo';
import { createApp } from '../App';
import { createPortableAdapters } from '../src/device/portableAdapters';
import { withFakeStore } from './panel/withFakeStore';
import { createHostedFiles, createHostedOnnx } from './standIns/hostedDevice';
import { createMemoryReminders } from './standIns/memoryReminders';
import { createFramePdf } from './standIns/pdfFrame';

function required(address: string | undefined): string {
  if (!address) throw new Error('Start the preview with `npm run dev`.');
  return address;
}

// expo-audio's web build leaves `play()` uncaught, and a browser rejects one that a seek cuts short.
function ignoreInterruptedPlay(event: PromiseRejectionEvent): void {
  const { reason } = event;
  if (
    reason instanceof DOMException &&
    reason.name === 'AbortError' &&
    reason.message.includes('play()')
  ) {
    event.preventDefault();
    event.stopImmediatePropagation();
  }
}
window.addEventListener('unhandledrejection', ignoreInterruptedPlay, { capture: true });

const { pdfHost, HiddenView } = createFramePdf();

const { device, Panel } = withFakeStore({
  ...createPortableAdapters(console.error),
  files: createHostedFiles(required(process.env.EXPO_PUBLIC_FILES_URL)),
  onnx: createHostedOnnx(required(process.env.EXPO_PUBLIC_MODELS_URL)),
  clipEncoder: null,
  pdfHost,
  onBookOpened: () => () => undefined,
  reminders: createMemoryReminders(),
  limitsBackgroundCpu: false,
  backendUrl: required(process.env.EXPO_PUBLIC_BACKEND_URL),
});

registerRootComponent(createApp(device, [HiddenView, Panel]));
