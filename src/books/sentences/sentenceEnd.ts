import { hasWords } from '../../utils/words';
import { isFullStop } from './fullStop';
import { SENTENCE_OPENERS, SPEECH_VERBS } from './telltaleWords';

const LOOK_AHEAD_CHARACTERS = 48;
/** Every dot looks back, so a sentence that never ends would be read over and over. */
const LOOK_BEHIND_CHARACTERS = 500;

// A run of stops or a dash that breaks speech off, then the quotes, brackets and note marks that
// close with it. German closes with quotes that open elsewhere, and French puts a space first.
const STOPS =
  /([.!?…。！？؟۔।॥։።\u037e](?:\s?[.…]|[!?。！？])*|—(?=[”’"]\s))(?:[”’"'»›)\]」』）》】*_¹²³⁰⁴-⁹]|\[\d+\]|\d\d?(?=\s)(?<=[a-z]{5}\W{1,2}\d+)|(?:[“‘«‹]|\s[»›])(?![^\s,.]))*/g;
/** Greek is mostly typed with a semicolon for its question mark. */
const GREEK_STOPS = new RegExp(STOPS.source.replace('[', '[;'), 'g');

const NEXT_WORD = /\s[\s"'“‘„‚«»‹([¿¡—–―_*-]*([^\s.]\.|[^\s.,;:!?…'’"”)\]—-]*)/y;
const UNSPACED_SCRIPT = /[\u3000-\u9fff\uff00-\uffef]/;
/** What ties a Chinese or Japanese quotation to the rest of its sentence. */
const AFTER_UNSPACED_QUOTE =
  /^(?:と(?!ころ|ても|にかく|もかく|うとう|つぜん)|って|など|[をがのには，、]|[^，。！？“「]{1,8}[说說问問喊叫答道][道着]?。)/;
const SPEAKER_AND_VERB =
  /^\s((?:[A-Z][^\s,]*\s){1,3}(?:(?<=['’]s\s)\w+\s)?)(?:\w+ly\s)?([a-z]+)\b(?! nothing| no more)/;
const ELLIPSIS = /^(?:…|\.\s?\.\s?\.)$/;

/** Where the sentence that begins at `start` ends, with its closing quotes and brackets. */
export function findSentenceEnd(text: string, start: number, language: string): number {
  const stops = language === 'el' ? GREEK_STOPS : STOPS;
  stops.lastIndex = start;
  for (let stop = stops.exec(text); stop; stop = stops.exec(text)) {
    const end = stops.lastIndex;
    if (end === text.length || endsSentence(text, start, stop, language)) return end;
  }
  return text.length;
}

function endsSentence(
  text: string,
  start: number,
  stop: RegExpExecArray,
  language: string,
): boolean {
  const marks = stop[1];
  const end = stop.index + stop[0].length;
  const isClosed = stop[0] !== marks;
  const before = text.slice(Math.max(start, stop.index - LOOK_BEHIND_CHARACTERS), stop.index);
  const after = text.slice(end, end + LOOK_AHEAD_CHARACTERS);
  if (!hasWords(after) || !hasWords(before)) return false;

  if (UNSPACED_SCRIPT.test(marks + after[0])) {
    return isClosed ? !AFTER_UNSPACED_QUOTE.test(after) : /[。！？!?]/.test(marks);
  }

  NEXT_WORD.lastIndex = 0;
  const nextWord = NEXT_WORD.exec(after)?.[1];
  if (nextWord === undefined || startsInLowerCase(nextWord)) return false;
  if (marks === '.') return isClosed || isFullStop({ before, nextWord, language });
  if (stop[0].endsWith(')')) return before.lastIndexOf('(') <= 0 || isOpener(nextWord, language);
  if (isClosed) return !namesTheSpeaker(after);
  return !(ELLIPSIS.test(marks) && isHesitation(before, nextWord) && !isOpener(nextWord, language));
}

/** Brands such as "iPhone" start sentences in lower case, so the second letter counts too. */
function startsInLowerCase(word: string): boolean {
  const start = word.slice(0, 2);
  return start === start.toLowerCase() && word.charAt(0) !== word.charAt(0).toUpperCase();
}

function isOpener(word: string, language: string): boolean {
  return word !== 'I' && (SENTENCE_OPENERS[language]?.has(word.toLowerCase()) ?? false);
}

/** Only English puts a name first after a quotation: “Why?” Ada asked. */
function namesTheSpeaker(after: string): boolean {
  const tag = SPEAKER_AND_VERB.exec(after);
  return tag !== null && SPEECH_VERBS.has(tag[2]) && !isOpener(tag[1].split(' ')[0], 'en');
}

/** "I" has a capital anywhere, and one word before an ellipsis is a false start. */
function isHesitation(before: string, nextWord: string): boolean {
  return nextWord === 'I' || !before.trim().includes(' ');
}
