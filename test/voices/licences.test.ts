import { readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { licences } from '../../src/screens/LegalScreen/licences';
import { VOICE_PROFILES } from '../../src/voices/catalog';

const paragraphs = licences.parts.flatMap((part) => part.paragraphs ?? []);
const links = licences.parts
  .flatMap((part) => part.links ?? [])
  .map((link) => Object.values(link).join(': '));
const isShown = (...texts) => links.some((link) => texts.every((text) => link.includes(text)));

test('every voice is named beside each work that it is made from', () => {
  const uncredited = VOICE_PROFILES.filter(
    ({ name, credits }) => !credits.every((credit) => isShown(name, ...Object.values(credit))),
  );

  expect(uncredited).toEqual([]);
});

test('every Creative Commons licence of a voice is given with its address', () => {
  const unlinked = VOICE_PROFILES.flatMap(({ credits }) => credits)
    .map(({ licence }) => licence)
    .filter((licence) => licence.startsWith('CC') && !isShown(`${licence}: creativecommons.org/`));

  expect(unlinked).toEqual([]);
});

test.each(Object.keys(dependencies).filter((name) => name.startsWith('@expo-google-fonts/')))(
  '%s is shown with its copyright notice',
  (name) => {
    const licence = readFileSync(`node_modules/${name}/LICENSE_FONT`, 'utf8');
    const [, yearAndHolder] = /^Copyright ([^(\r\n]+)/.exec(licence);

    expect(paragraphs.join('\n')).toContain(`© ${yearAndHolder.trim()}`);
  },
);
