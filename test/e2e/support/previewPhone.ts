const STEP_TIMEOUT_MS = 60_000;
const FIRST_BUNDLE_TIMEOUT_MS = 300_000;

/** Runs in the page, and notes the address of each clip once it can be heard. */
function noteSoundingClips() {
  const { play } = HTMLMediaElement.prototype;
  window.soundingClips = [];
  HTMLMediaElement.prototype.play = function () {
    const note = () => this.src.includes('.wav') && window.soundingClips.push(this.src);
    this.addEventListener('playing', note, { once: true });
    return play.call(this);
  };
}

/** A fresh install of the preview, in a browser profile of its own. */
export async function openPhone(browser, url) {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await page.addInitScript(noteSoundingClips);
  await page.goto(url, { timeout: FIRST_BUNDLE_TIMEOUT_MS });

  const control = (name) => page.getByRole('button', { name, exact: true }).last();
  const press = (name) => control(name).click();
  const waitForSound = () => page.waitForFunction(() => window.soundingClips.length > 0);

  return {
    page,
    control,
    press,
    waitForSound,

    async getFirstVoice() {
      await press('Continue');
      await press('Continue');
      await press('Choose a voice');
      await press('Download Linda');
      await press('Continue with Linda');
    },

    async importBook(name, content) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Add a book')]);
      const buffer = Buffer.from(await content);
      await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
    },

    /** Waits for the first clip to sound, and gives its loudest sample, from 0 to 1. */
    async firstClipPeak() {
      await waitForSound();
      return page.evaluate(async () => {
        const wav = await (await fetch(window.soundingClips[0])).arrayBuffer();
        const audio = await new OfflineAudioContext(1, 1, 22_050).decodeAudioData(wav);
        return audio.getChannelData(0).reduce((peak, sample) => Math.max(peak, sample), 0);
      });
    },
  };
}
