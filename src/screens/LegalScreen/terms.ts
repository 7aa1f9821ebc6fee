import { FREE_BOOKS, FREE_READ_ALONG_MS, FREE_TURBO_MS, FREE_VOICES } from '../../plan/gates';
import { MINUTE_MS } from '../../utils/time';
import type { LegalPage } from './legalPage';

export const terms: LegalPage = {
  title: 'Terms',
  parts: [
    {
      heading: 'Using Inkhum',
      paragraphs: [
        'Inkhum reads books aloud for your own listening. Import only what you have the right to use. It does not open protected files.',
        'The voices are synthetic and can misread. Check the printed text wherever the exact words matter.',
      ],
    },
    {
      heading: 'The free plan',
      paragraphs: [
        `Listening is free. The free plan holds ${FREE_BOOKS} books and ${FREE_VOICES} voices, with ${FREE_READ_ALONG_MS / MINUTE_MS} minutes of read-along and ${FREE_TURBO_MS / MINUTE_MS} minutes of Turbo voices a day. Voices that you earn by listening stay yours.`,
      ],
    },
    {
      heading: 'Premium',
      paragraphs: [
        'Premium is a monthly or yearly subscription, billed by the App Store or Google Play at the price shown before you buy. A free trial becomes a paid subscription when it ends.',
        'It renews until you cancel it in your store account, at least 24 hours before the period ends. Refunds follow the store’s rules.',
        `If Premium ends, nothing is deleted. Books after your first ${FREE_BOOKS} become read-only, and premium voices, themes and fonts lock until you renew.`,
      ],
    },
    {
      heading: 'Free books',
      paragraphs: [
        'The books in Discover are in the public domain in the United States. If you live elsewhere, check the law of your country before you download one.',
      ],
    },
    {
      heading: 'Our promise and its limits',
      paragraphs: [
        'We work to keep Inkhum reliable, but provide it as it is. Keep your own copies of the files you import. Nothing here takes away the rights that the law gives you as a consumer.',
      ],
    },
  ],
};
