import appConfig from '../app.config';
import { PALETTES } from '../src/theme/palettes';

function configWith(environment) {
  jest.replaceProperty(process, 'env', environment);
  return appConfig();
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, '', 'http://192.168.1.4:4000'])(
  'a release is refused when the backend is at %p',
  (address) => {
    const environment = { NODE_ENV: 'production', EXPO_PUBLIC_BACKEND_URL: address };

    expect(() => configWith(environment)).toThrow('EXPO_PUBLIC_BACKEND_URL');
  },
);

test('a development build needs no backend address', () => {
  expect(configWith({ NODE_ENV: 'development' }).name).toBe('Inkhum');
});

test("the splash screen has the colour of the app's first screen", () => {
  const [, splash] = configWith({}).plugins.find(([name]) => name === 'expo-splash-screen');

  expect(splash).toMatchObject({
    backgroundColor: PALETTES.light.colors.paper,
    dark: { backgroundColor: PALETTES.dark.colors.paper },
  });
});

test("Android's icon stands on the app's accent", () => {
  expect(configWith({}).android.adaptiveIcon.backgroundColor).toBe(PALETTES.light.colors.accent);
});
