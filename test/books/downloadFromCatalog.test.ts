import { TimedOutError, UnreachableError } from '../../src/api/errors';
import { downloadFromCatalog } from '../../src/books/downloadFromCatalog';
import { CancelledError, RefusedError } from '../../src/utils/errors';
import { ONE_PIXEL_PNG, shortNovel } from '../support/epubs';
import { openLibrary } from '../support/library';

const BOOK = { id: 7, title: 'Tides', author: 'Quill, Ada', language: 'en', coverUrl: 'cover' };

/** `epub` and `cover` give each file's bytes, or throw. */
async function download({ epub = shortNovel, cover = () => ONE_PIXEL_PNG, signal }) {
  const { files, library } = await openLibrary();
  const api = {
    epubUrl: () => 'epub',
    download: async ({ url, path }) => files.write(path, await { epub, cover }[url]()),
  };
  return downloadFromCatalog(BOOK, {
    api,
    files,
    library,
    signal: signal ?? new AbortController().signal,
    onProgress() {},
  });
}

test.each([new RefusedError(404), new TimedOutError(), new UnreachableError()])(
  'a book is added although its cover fails with %p',
  async (failure) => {
    const result = download({ cover: () => Promise.reject(failure) });

    expect(await result).toMatchObject({ book: { catalogId: 7 } });
  },
);

test('cancelling while the cover loads cancels the book', async () => {
  const listener = new AbortController();
  function cover() {
    listener.abort();
    throw new CancelledError();
  }

  const result = download({ cover, signal: listener.signal });

  await expect(result).rejects.toBeInstanceOf(CancelledError);
});

test('a stalled backend is waited for once, not again for the cover', async () => {
  const stall = jest.fn(() => Promise.reject(new TimedOutError()));

  const result = download({ epub: stall, cover: stall });

  await expect(result).rejects.toBeInstanceOf(TimedOutError);
  expect(stall).toHaveBeenCalledTimes(1);
});
