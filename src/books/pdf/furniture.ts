import { hasWords } from '../../utils/words';
import type { ImportJob } from '../manuscript';
import type { BodyType } from './bodyType';
import { rowsAtEdge, type EdgeRow } from './edgeRows';
import type { Line } from './line';
import { Tally } from './lists';
import { isPageNumber, numbersAtEnds } from './pageNumbers';
import type { Sheet } from './sheet';
import { findSideFurniture } from './sideFurniture';
import { endsSentence, lettersOf, startsInLowerCase } from './wording';

const RUNNING_SHARE = 0.6;
const NEARBY_PAGES = 4;
const LONGEST_HEADER_CHARACTERS = 50;
const BAND_POINTS = 3;
// What OCR makes of dirt at the edge of a scan.
const SPECK = /^[!-~]{1,2}$/;
const NUMBERED_HEADING = /^(?:chapter|part|book|act|lesson|kapitel|chapitre|cap[ií]tulo) \w+$/i;

interface Candidate extends EdgeRow {
  letters: string;
  /** Its first and last numbers, less the page's index: constant where they number the pages. */
  offsets: number[];
}

/** What all the rows at one edge of a book's pages have in common. */
interface Survey {
  pagesWithText: number;
  texts: Tally<string>;
  /** Rows that nearby pages repeat, or whose number they carry on. */
  echoed: Set<Candidate>;
  echoedWords: Tally<string>;
  rowsByBand: Tally<number>;
  echoedByBand: Tally<number>;
}

/** Finds what printers call furniture: running headers, footers and page numbers. */
export async function findFurniture(
  sheets: Sheet[],
  body: BodyType,
  job: ImportJob,
): Promise<Set<Line>> {
  const furniture = new Set(await findSideFurniture(sheets, body, job));
  for (const edge of ['top', 'bottom'] as const) {
    const pages: Candidate[][] = [];
    for (const sheet of sheets.filter(({ lines }) => lines.length > 0)) {
      pages.push(rowsAtEdge(sheet, edge, body).map(toCandidate));
      await job.breathe();
    }
    const survey = await surveyRows(pages, job);
    for (const [index, rows] of pages.entries()) {
      for (const row of furnitureAmong(rows, pages[index - 1] ?? [], survey)) {
        for (const line of row.lines) furniture.add(line);
      }
      await job.breathe();
    }
  }
  return furniture;
}

/** The rows from the edge inwards, up to the first that is text. */
function furnitureAmong(rows: Candidate[], rowsBefore: Candidate[], survey: Survey): Candidate[] {
  let count = 0;
  for (const [index, row] of rows.entries()) {
    // Specks recur at a scan's edge too, but they do not use up the page's one header.
    const isFirst = !rows.slice(0, count).some(({ text }) => hasWords(text));
    const isFurniture =
      isRunning(row, survey) ||
      repeatsTitle(row, rowsBefore[index]) ||
      (isFirst && (isLonePageNumber(row) || isMisreadHeader(row, survey)));
    if (isFurniture) count = index + 1;
    else if (!SPECK.test(row.text)) break;
  }
  return rows.slice(0, count);
}

/** A section's title may be printed again, as large as before, on each page that it runs on to. */
function repeatsTitle(row: Candidate, rowBefore: Candidate | undefined): boolean {
  return row.edge === 'top' && row.large && row.text === rowBefore?.text;
}

function toCandidate(row: EdgeRow): Candidate {
  const offsets = numbersAtEnds(row.text).map((number) => number - row.pageIndex);
  return { ...row, letters: lettersOf(row.text), offsets };
}

function bandOf(row: Candidate): number {
  return Math.round(row.fromEdge / BAND_POINTS);
}

async function surveyRows(pages: Candidate[][], job: ImportJob): Promise<Survey> {
  const survey: Survey = {
    pagesWithText: pages.length,
    texts: new Tally(),
    echoed: new Set(),
    echoedWords: new Tally(),
    rowsByBand: new Tally(),
    echoedByBand: new Tally(),
  };
  for (const row of pages.flat()) survey.texts.add(row.text);

  for (const [index, rows] of pages.entries()) {
    const nearby = pages.slice(Math.max(0, index - NEARBY_PAGES), index + NEARBY_PAGES + 1).flat();
    for (const row of rows) {
      const recurs = row.apart && !row.large && survey.texts.count(row.text) > NEARBY_PAGES;
      const isEchoed = recurs || nearby.some((other) => echoes(row, other));
      if (isEchoed) {
        survey.echoed.add(row);
        for (const word of row.text.split(' ')) survey.echoedWords.add(word);
      }
      for (const band of [bandOf(row) - 1, bandOf(row), bandOf(row) + 1]) {
        survey.rowsByBand.add(band);
        if (isEchoed) survey.echoedByBand.add(band);
      }
    }
    await job.breathe();
  }
  return survey;
}

function echoes(row: Candidate, other: Candidate): boolean {
  const isLevel = Math.abs(row.fromEdge - other.fromEdge) < row.lines[0].size;
  if (other.pageIndex === row.pageIndex || !isLevel) return false;

  const countsOn = row.offsets.some((offset) => other.offsets.includes(offset));
  if (countsOn && isPageNumber(row.text)) return true;
  if (row.large || other.large) return false;
  if (row.text === other.text) return row.apart;
  if (NUMBERED_HEADING.test(row.text)) return false;
  // Notes also count up, or differ only in their numbers, but they are sentences.
  if (row.edge === 'bottom' && endsSentence(row.text)) return false;
  const repeatsWords = row.letters === other.letters;
  // A browser prints its footer close under a full page. There, only both signs together will do.
  return row.apart ? countsOn || repeatsWords : countsOn && repeatsWords && row.letters !== '';
}

function isRunning(row: Candidate, survey: Survey): boolean {
  const repeats = survey.texts.count(row.text);
  if (repeats > 2 && repeats >= RUNNING_SHARE * survey.pagesWithText) return true;

  // Body text also repeats now and then, but at a height where most rows do not.
  const echoedHere = survey.echoedByBand.count(bandOf(row));
  const echoedShare = echoedHere / survey.rowsByBand.count(bandOf(row));
  if (survey.echoed.has(row)) return echoedShare >= 0.5 || isPageNumber(row.text);
  // What stands where the headers stand is one too, though OCR misread it or it is used only once.
  return row.apart && !row.large && echoedHere > 2 && echoedShare >= 0.7;
}

/** A page number, alone or in a header, that no nearby page bears out. */
function isLonePageNumber(row: Candidate): boolean {
  if (!row.apart || row.large || endsSentence(row.text)) return false;
  if (row.edge === 'bottom') return isPageNumber(row.text);
  const cutsSentence = startsInLowerCase(row.inwardText) && !startsInLowerCase(row.text);
  return row.offsets.length > 0 && cutsSentence && row.text.length < LONGEST_HEADER_CHARACTERS;
}

/** A scan may both shift a header and misspell it, but it keeps most of its words. */
function isMisreadHeader(row: Candidate, survey: Survey): boolean {
  if (row.edge !== 'top' || !row.apart || row.text.length >= LONGEST_HEADER_CHARACTERS)
    return false;
  const words = row.text.split(' ');
  const usual = words.filter((word) => survey.echoedWords.count(word) > survey.pagesWithText / 8);
  return usual.length >= Math.max(3, words.length / 2) && startsInLowerCase(row.inwardText);
}
