import type { LegalPage } from './legalPage';

export const privacy: LegalPage = {
  title: 'Privacy',
  parts: [
    {
      heading: 'Your books stay with you',
      paragraphs: [
        'Your books, your place in them, your bookmarks and the audio made from them are kept on your phone. The voices run there too, so no text is sent anywhere to be read aloud.',
        'On an iPhone, your own iCloud backup includes your books, places and settings.',
        'Inkhum has no accounts and no ads.',
      ],
    },
    {
      heading: 'What our server sees',
      paragraphs: [
        'The app is given a random install id, which says nothing about you or your phone. It sends that id when it asks for voices, searches the free books, checks a subscription or reports usage. We keep no record of what you search for.',
        'Your IP address is held briefly in memory, to limit how often anyone can call. It is never logged or stored.',
        'When you subscribe, we check the store’s proof of purchase with Apple or Google. We never see how you pay.',
      ],
    },
    {
      heading: 'Anonymous usage',
      paragraphs: [
        'The app tells us when something happens, such as a book being imported. Each report is a name from a fixed list and a time. It holds no title, file name or e-mail address, and is stored without your install id or IP address. You can turn this off in Settings.',
      ],
    },
    {
      heading: 'Crash reports',
      paragraphs: [
        'If the app fails, a report goes to Sentry with the kind of error, the place in our code and the version of your phone’s system. It holds no title, file name or book text.',
      ],
    },
    {
      heading: 'Your e-mail address',
      paragraphs: [
        'Giving one is optional. We store it with your install id and the day your trial ends, and use it only for the trial reminder or the newsletter, whichever you ask for.',
        'First we send one message, asking you to confirm the address. If you never do, it is erased after 35 days.',
        'Opting out in Settings deletes it from our server. After you unsubscribe from a message, we keep only a hash of it: a code that lets us recognise the address without holding it.',
      ],
    },
  ],
};
