import fc from 'fast-check';
import { unrulyText } from '../../support/unrulyText';

const MANY = 12_000;
const MANY_ON_A_PAGE = 1_000;

/** A few of the items, then a few more over and over, then a few again. */
function withRepeats(item, many = MANY) {
  const few = fc.array(item, { maxLength: 12 });
  const count = fc.oneof({ weight: 30, arbitrary: fc.nat(20) }, fc.constant(many));
  return fc
    .tuple(few, fc.array(item, { minLength: 1, maxLength: 3 }), count, few)
    .map(([before, repeated, times, after]) => [
      ...before,
      ...Array(times).fill(repeated).flat(),
      ...after,
    ]);
}

function jumbleOf(pieces) {
  const piece = fc.constantFrom(...pieces.trim().split(/\s*\|\s*/), ' ', '\n');
  return withRepeats(piece).map((chosen) => chosen.join(''));
}

const XML_SYNTAX = `< | > | </ | " | & | &amp; | &#0; | &#x110000; | <!-- | --> | <![CDATA[ | ]]> |
  <? | <!DOCTYPE a [<!ENTITY e "&e;&e;">]> | &e; | <__proto__/> | <a constructor="">`;

export const packageMarkup = jumbleOf(`${XML_SYNTAX} | Frost | <metadata> | </metadata> |
  <title id="t">Frost</title> | <creator id="t">Ada</creator> | <meta refines="#t" property="role"/> |
  <meta name="cover" content="p0"/> | <item/> | <item id="p0" href="../%#"/> | <itemref/> |
  <item id="s" href="1.xhtml" media-type="text/css"/> | <itemref idref="p0"/> |
  <item href="1.xhtml" media-type="image/svg+xml" properties="cover-image"/> | <reference type="cover"/>`);

export const contentsMarkup = jumbleOf(`${XML_SYNTAX} | Frost | {7} | <ol> | </ol> | <li> | </li> |
  <a href="1.xhtml#x"> | </a> | <a href="1.xhtml#gone">Thaw</a> | <a href="../../%">Notes</a> |
  <navMap> | <navPoint> | </navPoint> | <navLabel>II</navLabel> | <content src="1.xhtml"/>`);

export const stylesheet =
  jumbleOf(`.a | p | { | } | : | ; | /* | */ | font-size | font-size: | 9 | . |
  em | x | large | font-weight:bold | vertical-align:super`);

export const pageMarkup =
  jumbleOf(`${XML_SYNTAX} | It froze. | and on | Contents | Notes | A | I | 7 |
  - | , | _ | [ | ] | [1] | [Footnote 1: | Chapter 2 | <p> | </p> | <p id="x"> | <h2> | </h2> | <br/> | <hr/> |
  <b> | </b> | <sup> | </sup> | <a href="#x"> | </a> | <a id="x"/> | <li> | <td> | <pre> | <img alt="W"/> |
  <span class="footnote"> | <span class="pagenum"> | </span> | <div class="stanza"> | <tspan x="0" dy="1"/>`);

export const prose = withRepeats(unrulyText.map((text) => text.slice(0, 6))).map((pieces) =>
  pieces.join(''),
);

/** Counted back from the end, where a zip has its directory. */
export const byteChanges = fc.array(
  fc.record({
    fromEnd: fc.nat(500),
    length: fc.constantFrom(1, 4),
    byte: fc.constantFrom(0, 1, 8, 0x7f, 0xff),
  }),
  { maxLength: 4 },
);

const textRun = fc.record({
  text: fc.oneof(
    fc.string(),
    fc.constantFrom('1', 'A', 'tHe', 'the', 'bro-', 'ken', '. . . . 9', '———————', '川', 'נהר'),
  ),
  stepX: fc.constantFrom(0, 0, 5, 40, -40, 200),
  stepY: fc.constantFrom(0, 0, 12, 12, -4, -12, 90),
  width: fc.nat(200),
  size: fc.nat(30),
  font: fc.constantFrom('roman', 'bold'),
  angle: fc.constantFrom(0, 0, 0, 0, 0, 3, 45, 90, 180, 270),
});

/** Each run stands a step away from the one before it, so that repeats make rows and columns. */
const pdfPage = withRepeats(textRun, MANY_ON_A_PAGE).map((runs) => {
  let [x, y] = [72, 40];
  return runs.map(({ stepX, stepY, ...run }) => ({ ...run, x: (x += stepX), y: (y += stepY) }));
});

export const pdfPages = fc.array(pdfPage, { maxLength: 3 });

export const pdfOutline = fc.letrec((tie) => ({
  entries: fc.array(
    fc.record({
      title: fc.constantFrom('', 'A', 'Part One', 'page 1'),
      target: fc.option(
        fc.record({
          pageIndex: fc.integer({ min: -1, max: 4 }),
          x: fc.option(fc.nat(700)),
          y: fc.option(fc.nat(900)),
        }),
      ),
      children: fc.oneof({ maxDepth: 3 }, fc.constant([]), tie('entries')),
    }),
    { maxLength: 3 },
  ),
})).entries;
