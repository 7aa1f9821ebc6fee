import { segmentChapter } from '../../../src/books/sentences/segmentChapter';

// A bar stands where one sentence ends and the next begins.
test.each([
  ['en', 'Mrs. Quill rang Lt. Col. Fenn. |Smoke rose.'],
  ['en', 'The map is by H. G. Orrin and Ida P. Marsh. |Both erred.'],
  ['en', 'My brother is taller than I. |Ned is not.'],
  ['en', 'Carrots lack vitamin D. |Herring has it.'],
  ['en', 'The abbey was built by Charles V. |Monks came later.'],
  ['en', 'The tram turns into Rope St. |Gulls follow it.'],
  ['en', 'Ash fell from Mount St. Helens for days.'],
  ['en', 'The U.S. Mint closed early. |So did the U.N. |We went home.'],
  ['en', 'She clerked at Tallow Inc. |Wages were poor.'],
  ['en', 'The tide turns at 4 a.m. Sunday. |Sail by 5 a.m. |Pilots wait.'],
  ['en', 'The pike was 3 ft. 2 in. long and 9 lbs. 4 oz. in weight.'],
  ['en', 'Come soon. |P.S. Feed the hens.'],
  ['en', '“Row!” Ida’s uncle shouted. |We rowed.'],
  ['en', 'Add 1 tsp. Cornish salt.'],
  ['en', 'By 7 p.m. Ida had gone.'],
  ['en', 'The mast stood 40 ft. |Crows liked it.'],
  ['en', 'Turn to vol. 3, fig. 9. |I said no. |20 others agreed.'],
  ['en', '1. Grease the tin. |2. Light the oven.'],
  ['en', 'It weighs 2.5 tons. |iPhones weigh less.'],
  ['en', '“Whose boat?” Mr. Fenn asked. |“Mine!” |Ida stood up.'],
  ['en', '“Jump!” |Ned said nothing.'],
  ['en', '“If you would only—” |The line went dead.'],
  ['en', 'Perhaps . . . perhaps not. |We listened... |Rain.'],
  ['en', 'Exports fell.[4] |Imports doubled.5 |Banks failed.² |So it went.'],
  ['fr', '« Déjà ? » fit M. Brun. |« Oui. » |Il sortit.'],
  ['de', 'Sie wohnt im 4. Bezirk, d. h. am Fluss. |Er ist 30. |Das reicht.'],
  ['de', 'Sie wohnt Hafenstr. 9. |Er nicht.'],
  ['de', '»Wohin?« fragte sie. |»Heim.«'],
  ['es', '—¡Ya voy! —dijo el Sr. Mora. |¿Y tú?'],
  ['it', 'Il dott. Bassi dorme. |Noi no.'],
  ['pt', 'A Dra. Luz saiu. |Chovia.'],
  ['nl', 'Mevr. Bos kocht bijv. Franse kaas. |Hij niet.'],
  ['pl', 'Sklep jest przy ul. Polnej. |Idź tam.'],
  ['ru', 'Н. В. Орлов жил в г. Туле. |Давно.'],
  ['hi', 'नाव आई। |लोग उतरे।'],
  ['ar', 'هل وصل القطار؟ |نعم.'],
  ['el', 'Ήρθε ο κ. Νίκος; |Όχι.'],
  ['zh', '“船来了吗？”她问。|没有人回答。'],
  ['ja', '「寒い！」と弟が言った。|雪だ。'],
])('%s: %s', async (language, marked) => {
  const block = { kind: 'paragraph', text: marked.replaceAll('|', ''), skipped: false };
  const { segments } = await segmentChapter([block], language, async () => {});

  expect(segments.map(({ text }) => text)).toEqual(marked.split(/ ?\|/));
});
