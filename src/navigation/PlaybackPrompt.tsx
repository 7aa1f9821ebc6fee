import type { ReactElement } from 'react';
import { Announcement } from '../components/Announcement';
import type { ButtonProps } from '../components/Button';
import { Prompt } from '../components/Prompt';
import { useListen } from '../hooks/useListen';
import { useServices } from '../hooks/useServices';
import { useStackNavigation } from '../hooks/useStackNavigation';
import { usePlayer } from '../hooks/useStores';
import { findProfile } from '../voices/findProfile';
import { MissingVoiceSheet } from './MissingVoiceSheet';
import { describeProblem, type Remedy } from './problemWording';

/** Says why the book has paused, on whatever screen is showing, and offers the next step. */
export function PlaybackPrompt(): ReactElement | null {
  const { player } = useServices();
  const { navigate } = useStackNavigation();
  const { showText } = useListen();
  const problem = usePlayer(({ status }) => (status.kind === 'paused' ? status.problem : null));
  const bookId = usePlayer(({ book }) => book?.id);
  const voiceId = usePlayer((state) => state.voiceId);
  const sentence = usePlayer(({ segments, place }) => segments[place.segmentIndex]?.text);
  if (problem === null || bookId === undefined) return null;

  function action(label: string, takeStep: () => void): ButtonProps {
    return {
      label,
      onPress() {
        player.pause();
        takeStep();
      },
    };
  }

  const actions: Record<Remedy, ButtonProps> = {
    chooseVoice: action('Choose voice', () => navigate('VoicePicker', { bookId })),
    unlockVoices: action('See Premium', () => navigate('Paywall', { reason: 'voices' })),
    unlockTurbo: action('See Premium', () => navigate('Paywall', { reason: 'turbo' })),
    unlockBooks: action('See Premium', () => navigate('Paywall', { reason: 'books' })),
    readText: action('Read the text', () => showText(bookId)),
    openLibrary: action('Open Library', () =>
      navigate('Tabs', { screen: 'Library' }, { pop: true }),
    ),
    freeSpace: action('Manage saved audio', () => navigate('SavedAudio')),
    prepareAhead: action('Prepare ahead', () => navigate('BookDetail', { bookId }, { pop: true })),
    skipSentence: action('Skip this sentence', () => player.nextSentence().then(player.play)),
    retry: action('Try again', player.play),
  };

  if (problem === 'voiceUnavailable') {
    return <MissingVoiceSheet voiceId={voiceId} chooseVoice={actions.chooseVoice} />;
  }
  const { remedies, ...wording } = describeProblem(problem, {
    voice: findProfile(voiceId),
    sentence,
  });
  return (
    <>
      <Announcement text={`Paused. ${wording.title}`} />
      <Prompt
        {...wording}
        actions={remedies.map((remedy) => actions[remedy])}
        onClose={player.pause}
      />
    </>
  );
}
