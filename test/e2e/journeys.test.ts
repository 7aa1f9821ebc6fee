import { startPreview } from '../../dev/start/preview';
import { defaultFolders } from '../../scripts/voices/folders';
import { shortNovel } from '../support/epubs';
import { ligaturePdf } from '../support/pdfs';
import { scratchFolder } from '../support/scratch';
import { createTestDatabase } from '../support/testDatabase';
import { launchChromium } from './support/browser';
import { openPhone } from './support/previewPhone';

jest.setTimeout(400_000);

const AUDIBLE_PEAK = 0.1;
const withVoice = process.env.TEST_WITHOUT_VOICE ? describe.skip : describe;

withVoice('in Chromium, with a real voice', () => {
  let database, preview, browser, phone;

  beforeAll(async () => {
    database = await createTestDatabase();
    browser = await launchChromium();
    preview = await startPreview({
      databaseUrl: database.url,
      voicesDir: defaultFolders().voicesDir,
      phonesDir: scratchFolder(),
      unattended: true,
    });
  });

  afterAll(async () => {
    await browser?.close();
    await preview?.stop();
    await database?.drop();
  });

  /** Each journey starts from a fresh install. */
  async function installWithVoice() {
    await phone?.page.close();
    phone = await openPhone(browser, preview.url);
    await phone.getFirstVoice();
  }

  describe('an EPUB that is played with read-along', () => {
    beforeAll(async () => {
      await installWithVoice();
      await phone.importBook('novel.epub', shortNovel());
      await phone.press(/^The Lantern Keeper/);
      await phone.press('Play');
      await phone.press('Read along');
    });

    test('is heard', async () => {
      expect(await phone.firstClipPeak()).toBeGreaterThan(AUDIBLE_PEAK);
    });

    test('shows the words of its second paragraph as the voice gets there', async () => {
      const shown = phone.page.waitForFunction(() =>
        /^(kettle|stove|answered)/.test(
          document.querySelector('[data-testid=focal-word]')?.textContent,
        ),
      );

      await expect(shown).resolves.toBeTruthy();
    });
  });

  test('a book reopens at its chapter after a restart', async () => {
    await installWithVoice();
    await phone.importBook('novel.epub', shortNovel());
    await phone.press(/^The Lantern Keeper/);
    await phone.press(/^The Storm/);
    await phone.waitForSound();
    await phone.press('Pause');

    await phone.page.reload();

    expect(await phone.control(/^Open the player/).textContent()).toContain('The Storm');
  });

  test('a PDF is heard with the backend out of reach', async () => {
    await installWithVoice();
    await phone.page.route(`${preview.backend.url}/**`, (route) => route.abort());
    await phone.importBook('ferry.pdf', ligaturePdf());
    await phone.press(/Not started$/);

    await phone.press('Play');

    expect(await phone.firstClipPeak()).toBeGreaterThan(AUDIBLE_PEAK);
  });
});
