import { wordTable } from '../../src/utils/wordLists';

// The alphabet that Kokoro learned Mandarin in.
const INITIALS = wordTable(`
  b=p, p=pʰ, m=m, f=f, d=t, t=tʰ, n=n, l=l, g=k, k=kʰ, h=x, j=ʨ, q=ʨʰ, x=ɕ,
  zh=ꭧ, ch=ꭧʰ, sh=ʂ, r=ɻ, z=ʦ, c=ʦʰ, s=s`);
const FINALS = wordTable(`
  a=a, ai=ai, an=an, ang=aŋ, ao=au, e=ɤ, ei=ei, en=ən, eng=əŋ, er=ɚ, o=wo, ong=ʊŋ, ou=ou,
  i=i, ia=ja, ian=jɛn, iang=jaŋ, iao=jau, ie=je, in=in, ing=iŋ, io=jɔ, iong=jʊŋ, iu=jou, iou=jou,
  u=u, ua=wa, uai=wai, uan=wan, uang=waŋ, ui=wei, uei=wei, un=wən, uen=wən, ueng=wəŋ, uo=wo,
  ü=y, üan=ɥɛn, üe=ɥe, ün=yn, ɨ=ɨ`);
const INTERJECTIONS = wordTable('o=ɔ, m=m, n=n, ng=n, hm=hm, hng=hŋ');
const TONES = ['', '→', '↗', '↓', '↘'];

/** The phonemes of a syllable such as "zhong1", or `undefined` if it is none. */
export function sayPinyin(syllable: string): string | undefined {
  const tone = TONES[Number(syllable.slice(-1))] ?? '';
  const letters = syllable
    .replace(/\d$/, '')
    .replace(/^([jqx])u|^yu/, '$1ü')
    .replace(/^yi?/, 'i')
    .replace(/^wu?/, 'u')
    .replace(/^([zcs]h?|r)i$/, '$1ɨ');
  const interjection = INTERJECTIONS.get(letters);
  if (interjection) return interjection + tone;

  const initial = /^[^aeiouüɨ]*/.exec(letters)?.[0] ?? '';
  const final = FINALS.get(letters.slice(initial.length));
  return final && (INITIALS.get(initial) ?? '') + final.replace(/[nŋ]?$/, `${tone}$&`);
}
