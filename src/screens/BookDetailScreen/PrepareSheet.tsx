import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../hooks/useServices';
import { useStored } from '../../hooks/useStored';
import type { PreparationEstimate, PreparationScope } from '../../playback/player';
import { formatSize } from '../../utils/format';
import { formatLength } from '../../utils/time';

interface PrepareSheetProps {
  bookId: string;
  onClose(): void;
}

function describeCost({ audioMs, bytes, workMs, shortOf }: PreparationEstimate): string {
  if (audioMs === 0) return 'Already prepared';
  const lines = [
    `${formatLength(audioMs)} of audio · ${formatSize(bytes)}`,
    workMs === null
      ? 'Play a little first to see how long it takes'
      : `Takes about ${formatLength(workMs)}`,
  ];
  if (shortOf) lines.push(`Stops when ${shortOf === 'cache' ? 'the cache' : 'your phone'} is full`);
  return lines.join('\n');
}

function useEstimate(bookId: string, scope: PreparationScope): PreparationEstimate | undefined {
  const { player } = useServices();
  return useStored(['estimate', bookId, scope], () => player.prepareAhead.estimate(bookId, scope))
    .data;
}

export function PrepareSheet({ bookId, onClose }: PrepareSheetProps): ReactElement | null {
  const { player, showFailure } = useServices();
  const chapter = useEstimate(bookId, 'chapter');
  const nextHours = useEstimate(bookId, 'nextHours');
  const book = useEstimate(bookId, 'book');
  if (!chapter || !nextHours || !book) return null;

  function renderChoice(
    title: string,
    scope: PreparationScope,
    estimate: PreparationEstimate,
  ): ReactElement {
    function start(): void {
      onClose();
      player.prepareAhead.start(bookId, scope).catch(showFailure);
    }
    return (
      <Row
        title={title}
        detail={describeCost(estimate)}
        onPress={estimate.audioMs > 0 ? start : undefined}
      />
    );
  }

  // In a short book or a last chapter, the next hours are the same as one of the other choices.
  const offersHours =
    nextHours.chapterCount > chapter.chapterCount && nextHours.chapterCount < book.chapterCount;
  return (
    <Sheet title="Prepare ahead" onClose={onClose}>
      <RowGroup footnote="Prepared audio never stalls, at any speed. It starts at the chapter you are in, and runs while Inkhum is open or playing.">
        {renderChoice('This chapter', 'chapter', chapter)}
        {offersHours && renderChoice('The next few hours', 'nextHours', nextHours)}
        {renderChoice('The whole book', 'book', book)}
      </RowGroup>
    </Sheet>
  );
}
