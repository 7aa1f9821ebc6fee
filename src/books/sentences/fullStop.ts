import { ABBREVIATIONS, CLOSING_ABBREVIATIONS, COMMON_ABBREVIATIONS } from './abbreviations';
import {
  AFTER_GERMAN_ORDINAL,
  BEFORE_GERMAN_ORDINAL,
  LETTER_LABELS,
  NAME_CONTINUATIONS,
  RULERS,
  SAINTS,
  SENTENCE_OPENERS,
} from './telltaleWords';

const UP_TO_WORD = /^[^]*[\s"“‘„«»([¿¡—–]|^'/;
const LIST_MARKER = /^(?:\d{1,2}(?:\.\d+)*|[IVX]+|[a-z])$/;
const NUMBER = /^(?:\d|[IVXL]{2,}$|[VX]$)/;
const GERMAN_ORDINAL = /^(?:\d{1,3}|\d\d?\.\d\d?|[IVX]{2,})$/;
const INITIALS = /^(?:[A-Za-zÀ-žΑ-я]{1,2}\.-?)*[A-Za-zÀ-žΑ-я]$/;
const STREET = /\S (?:[A-Z][a-z]+|\d+(?:st|nd|rd|th)) St$|\b(?:on|at|\d+)(?: [A-Z][a-z]+)+ Dr$/;
const DAY_THEN_TITLE = /day (?:St|Dr)$/;
const CLOCK_TIME = /^[\d:.]+[ap]\.m$/;
const FEET = /\d ft$/;
const SAID_NO = /\b(?:say|says|said|was|is|voted) no$/;
/** Too little to be a sentence: a short opening phrase such as "At 6 a.m", or only a name. */
const UNFINISHED =
  /^\W*(?:At|By|In|Around|About|Before|After|From|Until|Since)(?: \S+){1,3}$|^(?!.* [a-z]{2})/;

interface Dot {
  /** The sentence up to the dot. */
  before: string;
  /** The word after the dot, which is not in lower case. An initial keeps its own dot. */
  nextWord: string;
  language: string;
}

/** Whether a dot ends its sentence, and not just an abbreviation, an initial or an ordinal. */
export function isFullStop(dot: Dot): boolean {
  const { before, nextWord, language } = dot;
  const { leading, numbering, trailing } = ABBREVIATIONS[language] ?? COMMON_ABBREVIATIONS;
  const word = lastWord(before);
  const key = word.toLowerCase();

  if (leading.has(key)) return false;
  if (numbering.has(key) && NUMBER.test(nextWord)) return SAID_NO.test(before);
  if (CLOSING_ABBREVIATIONS.has(key)) return endsAfterClosingAbbreviation(dot);
  if (trailing.has(key)) return opensSentence(dot) || endsStreetName(dot) || FEET.test(before);
  if (word === before && LIST_MARKER.test(word)) return false;
  if (language === 'de' && GERMAN_ORDINAL.test(word)) return !isGermanOrdinal(dot, word);
  if (language === 'de' && key.endsWith('str')) return !NUMBER.test(nextWord);
  if (word.length > 1 && !word.includes('.')) return true;
  if (CLOCK_TIME.test(key)) return endsAfterClosingAbbreviation(dot);
  return !INITIALS.test(word) || opensSentence(dot) || isLoneLetter(dot, word);
}

function lastWord(text: string): string {
  return text.slice(text.lastIndexOf(' ') + 1).replace(UP_TO_WORD, '');
}

function wordBefore(word: string, { before }: Dot): string {
  return lastWord(before.slice(0, -word.length).trimEnd());
}

function opensSentence({ nextWord, language }: Dot): boolean {
  return SENTENCE_OPENERS[language]?.has(nextWord.toLowerCase()) ?? false;
}

function endsAfterClosingAbbreviation(dot: Dot): boolean {
  const carriesOn = NAME_CONTINUATIONS.has(dot.nextWord.toLowerCase()) || NUMBER.test(dot.nextWord);
  if (UNFINISHED.test(dot.before)) return dot.nextWord !== 'I' && opensSentence(dot);
  return !carriesOn;
}

function endsStreetName({ before, nextWord, language }: Dot): boolean {
  const isStreet = language === 'en' && STREET.test(before) && !DAY_THEN_TITLE.test(before);
  return isStreet && !SAINTS.has(nextWord.toLowerCase());
}

function isGermanOrdinal(dot: Dot, number: string): boolean {
  if (AFTER_GERMAN_ORDINAL.has(dot.nextWord.toLowerCase()) || NUMBER.test(dot.nextWord))
    return true;
  return BEFORE_GERMAN_ORDINAL.has(wordBefore(number, dot).toLowerCase()) && !opensSentence(dot);
}

/** A letter that is a word, a label or a unit: "than I", "plan B", "30 m". */
function isLoneLetter(dot: Dot, letter: string): boolean {
  if (letter.length > 1 || dot.nextWord.endsWith('.') || NUMBER.test(dot.nextWord)) return false;
  const previous = wordBefore(letter, dot);
  if ('IVX'.includes(letter) && RULERS.has(previous.toLowerCase())) return true;
  if (letter === 'I' && /^[a-z]+$/.test(previous)) return previous !== 'by';
  return LETTER_LABELS.has(previous.toLowerCase()) || /\d [mglhsм]$/.test(`${previous} ${letter}`);
}
