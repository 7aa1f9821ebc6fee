import type { ReactElement } from 'react';
import { MiniPlayer } from '../components/MiniPlayer';
import { useListen } from '../hooks/useListen';
import { useServices } from '../hooks/useServices';
import { useStackNavigation } from '../hooks/useStackNavigation';
import { usePlayer } from '../hooks/useStores';
import type { PlayerState } from '../stores/player';

function describePlace({ status, chapters, place }: PlayerState): string {
  return status.kind === 'finished' ? 'Finished' : (chapters[place.chapterIndex]?.title ?? '');
}

/** In whole percents, so that the card is not drawn again at every tick. */
function percentOfChapter({ chapterPositionMs, chapterLengthMs }: PlayerState): number {
  return chapterLengthMs > 0 ? Math.floor((100 * chapterPositionMs) / chapterLengthMs) : 0;
}

/** The open book, above the tabs. It takes its own room, so it covers nothing. */
export function NowPlaying(): ReactElement | null {
  const { device } = useServices();
  const navigation = useStackNavigation();
  const listen = useListen();
  const book = usePlayer((state) => state.book);
  const detail = usePlayer(describePlace);
  const heardPercent = usePlayer(percentOfChapter);
  const playing = usePlayer(({ status }) => status.kind === 'playing');
  if (!book) return null;
  return (
    <>
      <MiniPlayer
        title={book.title}
        detail={detail}
        coverUri={book.coverPath && device.files.uri(book.coverPath)}
        heardPercent={heardPercent}
        playing={playing}
        onOpen={() => navigation.navigate('Player')}
        onToggle={listen.toggle}
      />
      {listen.question}
    </>
  );
}
