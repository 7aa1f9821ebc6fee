import { readBook, readHtml } from './reading';

test.each([
  ['soft hyphens vanish', '<p>A mar&shy;vel&shy;lous day.</p>', 'A marvellous day.'],
  ['entities are decoded', '<p>A na&iuml;ve r&#233;sum&eacute;.</p>', 'A naïve résumé.'],
  ['ligatures become letters', '<p>The ﬁrst ﬂag.</p>', 'The first flag.'],
  ['a bare < loses no text', '<p>Is 2 < 3? It is.</p>', 'Is 2 < 3? It is.'],
  ['italics do not split a word', '<p>Im<i>pos</i>sible.</p>', 'Impossible.'],
  ['a drop cap in a span joins its word', '<p><span>S</span>now fell.</p>', 'Snow fell.'],
  ['a picture of a letter is that letter', '<p><img alt="S"/>now fell.</p>', 'Snow fell.'],
  ['a drop cap in its own box joins', '<div><img alt="S"/></div><p>NOW fell.</p>', 'SNOW fell.'],
  ['a drop cap is not doubled', '<img alt="S"/><p>Snow fell.</p>', 'Snow fell.'],
  [
    'a drop cap can be a word',
    '<p><img alt="A"/>GREY owl met a grey cat on a grey day.</p>',
    'A GREY owl met a grey cat on a grey day.',
  ],
  ['a picture is not described', '<p><img alt="A red barn"/>Snow fell.</p>', 'Snow fell.'],
  ['a page mark is dropped', '<p>Up <span epub:type="pagebreak">17</span> hill.</p>', 'Up hill.'],
  [
    'a page mark keeps a word whole',
    '<p>Up<span class="pagenum">[Pg 9]</span>hill.</p>',
    'Uphill.',
  ],
  ['prose inside a page mark is kept', '<p class="pagebreak">It rained.</p>', 'It rained.'],
  [
    'a note link is dropped',
    '<p>Salt rose.<a href="#n">4</a> Tea fell.</p>',
    'Salt rose. Tea fell.',
  ],
  [
    'a note mark leaves no gap',
    '<p>Salt\n<sup>\n<a href="#n">[4]</a>\n</sup>, too.</p>',
    'Salt, too.',
  ],
  [
    'a raised note number is dropped',
    '<p>Salt rose.<sup>4</sup> Tea fell.</p>',
    'Salt rose. Tea fell.',
  ],
  [
    'a cross reference keeps its number',
    '<p>See rule <a href="#r">4</a> now.</p>',
    'See rule 4 now.',
  ],
  [
    'an exponent stays raised',
    '<p>10<sup>2</sup> km<sup>2</sup> on the 4<sup>th</sup>.</p>',
    '10² km² on the 4th.',
  ],
  [
    'ruby readings are not said twice',
    '<p><ruby>海<rp>(</rp><rt>うみ</rt><rp>)</rp></ruby>を見た。</p>',
    '海を見た。',
  ],
  ['a wrapped Chinese line gains no space', '<p>今天天\n气很好。</p>', '今天天气很好。'],
  ['styles and scripts are not text', '<style>p{}</style><script/><p>Snow fell.</p>', 'Snow fell.'],
  [
    "Word's settings are not text",
    '<xml><w:View>Normal</w:View></xml><p>Snow fell.</p>',
    'Snow fell.',
  ],
  ['typed italics lose their underscores', '<p>It was _not_ my_file.</p>', 'It was not my_file.'],
  [
    'an index in a program is not a note mark',
    '<p>Print rows[1] first.</p>',
    'Print rows[1] first.',
  ],
])('%s', async (_, html, text) => {
  expect((await readHtml(html)).said).toEqual([text]);
});

test('a note number raised only by a style sheet is dropped', async () => {
  const head = '<style>.c7{vertical-align:super}</style>';
  const html = '<p>Salt rose.<span class="c7">4</span></p>';

  expect((await readBook({ chapters: [{ head, html }] })).said).toEqual(['Salt rose.']);
});

test('paragraphs that are never closed stay apart', async () => {
  expect((await readHtml('<p>One fell.<p>Two fell.')).said).toEqual(['One fell.', 'Two fell.']);
});

test.each(['<p>…</p>', '<p>* * *</p>', '<hr/>'])('%s is a pause between scenes', async (mark) => {
  const { blocks } = await readHtml(`<p>It froze.</p>${mark}<p>It thawed.</p>`);

  expect(blocks.map((block) => block.kind)).toEqual(['paragraph', 'sceneBreak', 'paragraph']);
});

test.each([
  ['line breaks', '<p>The tide is out,<br/>\nThe gulls are in.</p>'],
  [
    'a box for each line',
    '<div class="stanza"><div>The tide is out,<span class="lnum">10</span></div>\n<div>The gulls are in.</div></div>',
  ],
  ['preformatted text', '<pre>\n  The tide is out,\n  The gulls are in.\n</pre>'],
])('verse set with %s keeps its lines', async (_, html) => {
  expect((await readHtml(html)).said).toEqual(['The tide is out,\nThe gulls are in.']);
});

test('a speaker in a table is a line before the speech', async () => {
  const { blocks } = await readHtml('<table><tr><td>Nora</td><td>Who is there?</td></tr></table>');

  expect(blocks).toMatchObject([{ kind: 'row', text: 'Nora\nWho is there?' }]);
});

test('a sentence that runs on into the next file is one paragraph', async () => {
  expect((await readHtml('<p>He lifted the</p>', '<p>latch.</p>')).said).toEqual([
    'He lifted the latch.',
  ]);
});

test.each([
  ['a line below', 'It froze.', 'x="0" y="24"', 'Snow fell.', 'It froze. Snow fell.'],
  ['a step below', 'Snow', 'x="0" dy="1.2em"', 'fell.', 'Snow fell.'],
  ['on the same line', 'Sn', 'x="14" y="10"', 'ow fell.', 'Snow fell.'],
  ['lowered within its word', 'H', 'dy="3"', '2O', 'H2O'],
  ['below half a word', 'Win-', 'x="0" y="24"', 'ter came.', 'Winter came.'],
  ['below half a double name', 'Anne-', 'x="0" y="24"', 'Marie', 'Anne-Marie'],
])('SVG text set %s is joined as it reads', async (_, first, position, second, text) => {
  const svg = `<svg><text y="10">${first}<tspan ${position}>${second}</tspan></text></svg>`;

  expect((await readHtml(svg)).said).toEqual([text]);
});
