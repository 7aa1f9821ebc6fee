import assert from 'node:assert/strict';
import { PLATFORMS, runTool } from './tools';

const OUR_MODULES = ['clip-encoder', 'store-billing'];

interface ExpoLinks {
  modules: { packageName: string }[];
  configuration?: { buildFromSource?: string[] };
}

interface ReactNativeLinks {
  dependencies: Record<string, { platforms: Record<string, unknown> } | undefined>;
}

function askAutolinking<Links>(command: string, platform: string): Links {
  return JSON.parse(runTool('expo-modules-autolinking', [command, '-p', platform, '--json']));
}

export function checkLinking(): void {
  for (const platform of PLATFORMS) {
    const { dependencies } = askAutolinking<ReactNativeLinks>('react-native-config', platform);
    const onnx = dependencies['onnxruntime-react-native'];
    assert(onnx?.platforms[platform], `ONNX Runtime is not linked on ${platform}`);

    const expo = askAutolinking<ExpoLinks>('resolve', platform === 'ios' ? 'apple' : platform);
    const linked = expo.modules.map(({ packageName }) => packageName);
    for (const name of OUR_MODULES) {
      assert(linked.includes(name), `${name} is not linked on ${platform}`);
    }

    if (platform === 'android') {
      assert(
        expo.configuration?.buildFromSource?.includes('expo-audio'),
        'Android would use the prebuilt expo-audio, which lacks our patch',
      );
    }
  }
}
