import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { nativeStore } from '../../modules/store-billing';
import type { Device } from '../types/device';
import { createStoreBilling } from './billing';
import { phoneClipEncoder } from './clipEncoder';
import { startCrashReports } from './crashReports';
import { phoneFiles } from './files';
import { phoneOnnx } from './onnx';
import { watchOpenedBooks } from './openedBooks';
import { createWebViewPdf } from './pdf';
import { createPortableAdapters } from './portableAdapters';
import { createPhoneReminders } from './reminders';
import { tidyStorage } from './tidyStorage';

/** `HiddenView` holds the WebView that reads PDFs, and must be mounted beside the screens. */
export function createPhone(): { device: Device; HiddenView: ComponentType } {
  const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL;
  if (!backendUrl) throw new Error('This build was made without EXPO_PUBLIC_BACKEND_URL');

  const reportError = startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
  tidyStorage().catch(reportError);

  const { pdfHost, HiddenView } = createWebViewPdf();
  const device: Device = {
    ...createPortableAdapters(reportError),
    files: phoneFiles,
    onnx: phoneOnnx,
    clipEncoder: phoneClipEncoder,
    pdfHost,
    onBookOpened: watchOpenedBooks(reportError),
    billing: createStoreBilling(nativeStore, Platform.OS === 'ios' ? 'apple' : 'google'),
    reminders: createPhoneReminders(),
    limitsBackgroundCpu: Platform.OS === 'ios',
    backendUrl,
  };
  return { device, HiddenView };
}
