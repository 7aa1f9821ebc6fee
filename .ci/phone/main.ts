// What can be proved of a phone build without Xcode or the Android SDK.
import { checkBundles } from './checkBundles';
import { checkLinking } from './checkLinking';
import { checkManifests } from './checkManifests';
import { checkPatches } from './checkPatches';

const CHECKS = {
  'The patches are applied': checkPatches,
  'The native code is linked on both platforms': checkLinking,
  'The manifests ask for what the app needs, and no more': checkManifests,
  'The release bundles are Hermes bytecode, and hold no tooling': checkBundles,
};

for (const [claim, check] of Object.entries(CHECKS)) {
  check();
  console.log(`✓ ${claim}`);
}
