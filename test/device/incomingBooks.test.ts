import { getDocumentAsync } from 'expo-document-picker';
import { Linking, Platform } from 'react-native';
import { nativeClipEncoder } from '../../modules/clip-encoder';
import { watchOpenedBooks } from '../../src/device/openedBooks';
import { pickBook } from '../../src/device/pickBook';
import { tidyStorage } from '../../src/device/tidyStorage';
import { disk, putFile } from './support/fileSystem';

jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('./support/fileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./support/fileSystem'));
jest.mock('react-native', () => ({ Platform: {}, Linking: {} }));

const INBOX = 'file:///private/var/app/Documents/Inbox';
const delivered = () => new Promise((resolve) => setImmediate(resolve));

function launch(system, launchUri = null) {
  Platform.OS = system;
  Linking.getInitialURL = async () => launchUri;
  Linking.addEventListener = jest.fn(() => ({ remove() {} }));
  nativeClipEncoder.keepOutOfBackup = system === 'ios' ? jest.fn() : undefined;
  nativeClipEncoder.displayName = system === 'android' ? async () => 'Tide tables.pdf' : undefined;
}

async function openedBooks() {
  const books = [];
  watchOpenedBooks((error) => books.push(error))((book) => books.push(book));
  await delivered();
  return books;
}

test('a book that launches the Android app has the name its provider gives it', async () => {
  putFile('content://downloads/1042', '%PDF-');
  launch('android', 'content://downloads/1042');

  expect(await openedBooks()).toEqual([
    { uri: 'content://downloads/1042', name: 'Tide tables.pdf', bytes: 5 },
  ]);
});

test('a book sent to the running iOS app is named after its file', async () => {
  launch('ios');
  const books = await openedBooks();
  const [[, sendLink]] = Linking.addEventListener.mock.calls;

  putFile(`${INBOX}/Moby%20Dick.epub`, 'PK');
  sendLink({ url: `${INBOX}/Moby%20Dick.epub` });
  await delivered();

  expect(books).toMatchObject([{ name: 'Moby Dick.epub' }]);
});

test('the launch address is ignored once its file has been taken', async () => {
  launch('ios', `${INBOX}/Emma.epub`);

  expect(await openedBooks()).toEqual([]);
});

test('another Android app cannot make us open our own private files', async () => {
  putFile('file:///data/app.inkhum/files/inkhum.db', 'SQLite');
  launch('android', 'file:///data/app.inkhum/files/inkhum.db');

  expect(await openedBooks()).toEqual([]);
});

test("Android's picker offers an EPUB whose provider does not know its type", async () => {
  launch('android');
  const asset = { uri: 'content://drive/9', name: 'Emma.epub', size: null };
  getDocumentAsync.mockImplementation(async ({ type }) =>
    type.includes('application/octet-stream') ? { assets: [asset] } : { canceled: true },
  );

  expect(await pickBook()).toEqual({ uri: 'content://drive/9', name: 'Emma.epub', bytes: 0 });
});

test('a launch removes the copies of refused books, but not the book that it is for', async () => {
  putFile(`${INBOX}/Refused.pdf`, '%PDF-');
  putFile(`${INBOX}/Moby%20Dick.epub`, 'PK');
  putFile('file:///var/app/Library/Caches/DocumentPicker/1F3A.pdf', '%PDF-');
  launch('ios', `${INBOX}/Moby%20Dick.epub`);

  await tidyStorage();

  expect([...disk.files.keys()]).toEqual(['file:///var/app/Documents/Inbox/Moby%20Dick.epub']);
});

test('a launch keeps the voices out of iCloud backup', async () => {
  launch('ios');

  await tidyStorage();

  expect(nativeClipEncoder.keepOutOfBackup).toHaveBeenCalledWith(
    'file:///var/app/Documents/voices',
  );
});
