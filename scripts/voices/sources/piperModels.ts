import type { PackId } from '../../../src/speech/pronunciation/pronouncer';

/**
 * Many voices were retrained under an old name, and only the copy with this digest has the licence
 * that we credit. The pack follows the eSpeak voice it was trained on, whatever the speaker's accent.
 */
export const PIPER_MODELS: Record<string, [name: string, pack: PackId, md5: string]> = {
  'piper-ljspeech': ['en_US-ljspeech-medium', 'en-gb', '109d552e9dd78d92d1169a7edd6de38d'],
  'piper-john': ['en_US-john-medium', 'en-gb', '70480857f21f2560f3a232722023b36d'],
  'piper-cori': ['en_GB-cori-high', 'en-gb', '3474a80133d9a03e6870d2ac42c18806'],
  'piper-joe': ['en_US-joe-medium', 'en-us', '8dd388e2a102cbde27ca3fba4e78f488'],
  'piper-kathleen': ['en_US-kathleen-medium', 'en-us', '25e2f89714d6e90d21e1f7892a962250'],
  'piper-kristin': ['en_US-kristin-medium', 'en-gb', '5fed42d2296baca042e2bf74785db725'],
  'piper-mike': ['en_US-mike-medium', 'en-us', '4d59d1813484bedfb99a44204ce6e991'],
  'piper-norman': ['en_US-norman-medium', 'en-gb', '829cea515dc724d694b83b71e8083f9f'],
  'piper-sam': ['en_US-sam-medium', 'en-us', '30617b087cfcfbb5ec3acfcdbb7da121'],
  'piper-davefx': ['es_ES-davefx-medium', 'es', '0e0aa6d60c4cf692f86c27ee31801e01'],
  'piper-carlfm': ['es_ES-carlfm-medium', 'es', 'd3c716a9ba09f0f67abc5d50308d6c86'],
  'piper-siwis': ['fr_FR-siwis-medium', 'fr', 'bb8456dcd54ce8143ee62c19bf2d4b41'],
  'piper-gilles': ['fr_FR-gilles-medium', 'fr', '2e7bb19505065fe3bb35a5c57b91d7ae'],
  'piper-thorsten': ['de_DE-thorsten-medium', 'de', 'e2fe077168bfe802e951e717dfa85873'],
  'piper-kerstin': ['de_DE-kerstin-medium', 'de', '0013e471e4790f35b89d140b7fec8706'],
  'piper-paola': ['it_IT-paola-medium', 'it', 'a30ce2075673dad72e1b80847ba47543'],
  'piper-serena': ['it_IT-serena-medium', 'it', 'f8c82f1139dfa382686bd7564a633400'],
  'piper-faber': ['pt_BR-faber-medium', 'pt', '9bf6f0670e3651512a786434bd0a6efe'],
  'piper-cadu': ['pt_BR-cadu-medium', 'pt', '323b2ccfbe2d82de949cac94813855e7'],
  'piper-edresson': ['pt_BR-edresson-medium', 'pt', '8319de496f9688b6b2bae334a1cbe7d2'],
  'piper-jeff': ['pt_BR-jeff-medium', 'pt', '042dffe4bb69eb5e9f5cf97f951b1e59'],
  'piper-pim': ['nl_NL-pim-medium', 'nl', 'c494ac660a19ab87c7099ca66f619328'],
  'piper-alex': ['nl_NL-alex-medium', 'nl', '545acf824c7831c68dbf998c225c64e4'],
  'piper-ronnie': ['nl_NL-ronnie-medium', 'nl', '21ad258c6799791930c705cd1b209238'],
  'piper-nathalie': ['nl_BE-nathalie-medium', 'nl', '4d98134852e26058c04b7f2a57860420'],
  'piper-gosia': ['pl_PL-gosia-medium', 'pl', '5c52ba9b689945eb1b4efa7531d6cb49'],
  'piper-darkman': ['pl_PL-darkman-medium', 'pl', '6d3766f4c48a16e02a6f4ac107c484eb'],
  'piper-denis': ['ru_RU-denis-medium', 'ru', '0fdddcfaf23c01e9804bab8004e7d725'],
  'piper-dmitri': ['ru_RU-dmitri-medium', 'ru', '3f68914893fb107c454fd05e80196981'],
  'piper-natasha': ['ru_RU-natasha-medium', 'ru', '6df7d9f7b24daefa589c92bc83eea408'],
};
