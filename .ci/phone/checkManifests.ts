import assert from 'node:assert/strict';
import { cpSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { PROJECT_ROOT, runTool, SCRATCH_FOLDER } from './tools';

const COPY_FOLDER = join(SCRATCH_FOLDER, 'project');
const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'plugins', 'assets/artwork'];

// Gradle later adds the libraries' own; docs/releasing.md lists those.
const ANDROID_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.VIBRATE',
];

const read = (path: string): string => readFileSync(join(COPY_FOLDER, path), 'utf8');

function checkAndroid(): void {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  const listed: Record<string, string>[] = parser.parse(manifest).manifest['uses-permission'];
  const asked = listed.filter((permission) => permission['tools:node'] !== 'remove');

  assert.deepEqual(
    asked.map((permission) => permission['android:name']).sort(),
    ANDROID_PERMISSIONS,
  );
  assert.match(manifest, /AudioControlsService"[^>]*foregroundServiceType="mediaPlayback"/);
  assert.match(manifest, /mimeType="application\/epub\+zip"/);
  assert.match(manifest, /mimeType="application\/pdf"/);
  assert.doesNotMatch(manifest, /microphone/i);
}

function checkIos(): void {
  const info = read('ios/Inkhum/Info.plist');
  assert.match(info, /UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/);
  assert.match(info, /UIApplicationSceneManifest/);
  assert.match(info, /org\.idpf\.epub-container/);
  assert.match(info, /com\.adobe\.pdf/);
  assert.doesNotMatch(info, /microphone/i);
  assert.doesNotMatch(read('ios/Inkhum/Inkhum.entitlements'), /aps-environment/);
  assert.match(read('ios/Inkhum/PrivacyInfo.xcprivacy'), /NSPrivacyTracking<\/key>\s*<false\/>/);
}

/** Prebuilds in a copy, which leaves a developer's own ios/ and android/ alone. */
export function checkManifests(): void {
  rmSync(COPY_FOLDER, { recursive: true, force: true });
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_ROOT, path), join(COPY_FOLDER, path), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(COPY_FOLDER, 'node_modules'));
  runTool('expo', ['prebuild', '--no-install'], { cwd: COPY_FOLDER });

  checkAndroid();
  checkIos();
  rmSync(COPY_FOLDER, { recursive: true });
}
