import type { SpeechRequest } from '../../src/speech/speaker';

/** About five seconds each. The builder proves a voice with it, and it is the voice's preview. */
export const SAMPLE_SENTENCES: Record<string, string> = {
  en: 'The rain had stopped at last, so she opened the window and turned to the first page.',
  es: 'Por fin había dejado de llover, así que abrió la ventana y buscó la primera página.',
  fr: 'La pluie avait enfin cessé, alors elle ouvrit la fenêtre et tourna la première page.',
  de: 'Der Regen hatte aufgehört, also öffnete sie das Fenster und schlug die erste Seite auf.',
  it: 'Finalmente aveva smesso di piovere, così aprì la finestra e cercò la prima pagina.',
  pt: 'A chuva finalmente tinha parado, então ela abriu a janela e virou a primeira página.',
  nl: 'Het was eindelijk droog, dus zette ze het raam open en sloeg de eerste bladzijde op.',
  pl: 'Deszcz wreszcie ustał, więc otworzyła okno i zaczęła czytać pierwszą stronę.',
  ru: 'Дождь наконец закончился, она открыла окно и начала читать первую страницу.',
  hi: 'बारिश रुक चुकी थी, इसलिए उसने खिड़की खोली और पहला पन्ना पढ़ने लगी।',
  zh: '雨终于停了，她打开窗户，翻到了书的第一页。',
  ja: '雨がやんだので、彼女は窓を開けて、本を読み始めました。',
};

export function sentenceRequest(text: string): SpeechRequest {
  return { text, kind: 'body', ending: 'sentence', respellings: new Map() };
}
