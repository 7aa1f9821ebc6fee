import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { verifiersFromSettings } from '../../server/src/entitlement/fromSettings';
import { readSettings, serverSettings } from '../../server/src/settings';
import { scratchFolder } from '../support/scratch';

test('every missing setting is named at once', () => {
  expect(() => readSettings(serverSettings, { DATABASE_URL: '' })).toThrow(
    /DATABASE_URL is missing.*PUBLIC_URL is missing.*SMTP_URL is missing/s,
  );
});

test('a faulty setting is named without its value', () => {
  const read = () => readSettings(serverSettings, { SMTP_URL: 'http://ada:secret@mail.test' });

  expect(read).toThrow('SMTP_URL: ');
  expect(read).not.toThrow('secret');
});

test('a store without settings has no verifier', () => {
  expect(verifiersFromSettings({})).toEqual({ apple: null, google: null });
});

test("half of a store's settings is a mistake", () => {
  expect(() => verifiersFromSettings({ APPLE_BUNDLE_ID: 'test.inkhum' })).toThrow(
    'APPLE_KEY_FILE is missing',
  );
});

test('a key file of the wrong kind is refused at the start', () => {
  const GOOGLE_KEY_FILE = join(scratchFolder(), 'key.json');
  writeFileSync(GOOGLE_KEY_FILE, 'secret');
  const settings = {
    GOOGLE_PACKAGE_NAME: 'test.inkhum',
    GOOGLE_PRODUCT_IDS: 'premium',
    GOOGLE_KEY_FILE,
  };

  expect(() => verifiersFromSettings(settings)).toThrow("is not a service account's key");
});
