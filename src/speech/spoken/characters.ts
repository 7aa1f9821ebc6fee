const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufe00-\ufe0f\ufeff\u20e3ℹ]/g;
/** Devanagari, Arabic and Persian, each from zero to nine. */
const NATIVE_DIGITS = '०१२३४५६७८९٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹';
const NATIVE_DIGIT = new RegExp(`[${NATIVE_DIGITS}]`, 'g');
/** Subscripts, Roman and circled numerals, ligatures, unit signs, and wide or styled letters. */
const COMPATIBILITY_FORMS = /[₀-₉Ⅰ-ⅿ①-⑳ﬀ-ﬆ℃℉０-９Ａ-Ｚａ-ｚ％＄￥＆＋＝．]|\ud835[\udc00-\udfff]/g;
/** A note mark that was typed into the text: `fell.[3]`, `fell.”3`. */
const NOTE_MARK =
  /(?<=\S)\[\d+\](?=[.,;:]?$)|(?<=[a-zà-ÿ]{4}[.,;:!?”’")]{1,3}|[.,!?][”’"])\d{1,3}$/;
const UNSPEAKABLE = /[^\p{L}\p{M}' ,.;:!?—…"“”„‘«»‹›()[\]¿¡，。、；：！？「」『』（）《》-]/gu;
const FOREIGN_STOPS: Record<string, string> = { '।': '.', '॥': '.', '۔': '.', '؟': '?', '،': ',' };

/** Gives the rules one spelling of each character that they look for. */
export function plainCharacters(printed: string): string {
  return printed
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(NOTE_MARK, '')
    .replace(NATIVE_DIGIT, (digit) => String(NATIVE_DIGITS.indexOf(digit) % 10))
    .replace(COMPATIBILITY_FORMS, (form) => form.normalize('NFKC'))
    .replace(/〇/g, '零')
    .replace(/⁄/g, '/')
    .replace(/[’ʼ]/g, "'")
    .replace(/[‐‑]/g, '-')
    .replace(/-{2,}|[―⸺⸻]/g, '—')
    .replace(/\.(?:\s?\.){2,}/g, '…');
}

/** Leaves only letters and the punctuation that shapes speech. */
export function speakableCharacters(said: string): string {
  return said
    .replace(/[।॥۔؟،]/g, (stop) => FOREIGN_STOPS[stop])
    .replace(/[–—]+/g, '—')
    .replace(/‘/g, "'")
    .replace(UNSPEAKABLE, ' ')
    .replace(/ +/g, ' ')
    .replace(/ (?=[,.;:!?…])|(?<=[\u3001-\u9fff，]) (?=[\u3001-\u9fff])/g, '')
    .trim();
}
