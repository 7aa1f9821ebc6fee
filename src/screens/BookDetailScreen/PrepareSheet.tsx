import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../hooks/useServices';
import { useStored } from '../../hooks/useStored';
import type { PreparationEstimate, PreparationScope } from '../../playback/player';
import { formatSize } from '../../utils/format';
import { formatLength } from '../../utils/time';

const SCOPES: { scope: PreparationScope; title: string }[] = [
  { scope: 'chapter', title: 'This chapter' },
  { scope: 'nextHours', title: 'The next few hours' },
  { scope: 'book', title: 'The whole book' },
];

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

function ScopeRow(props: PrepareSheetProps & (typeof SCOPES)[number]): ReactElement {
  const { bookId, scope, title, onClose } = props;
  const { player, showFailure } = useServices();
  const { data: estimate } = useStored(['estimate', bookId, scope], () =>
    player.prepareAhead.estimate(bookId, scope),
  );

  function start(): void {
    onClose();
    player.prepareAhead.start(bookId, scope).catch(showFailure);
  }

  return (
    <Row
      title={title}
      detail={estimate ? describeCost(estimate) : 'Working it out…'}
      onPress={estimate && estimate.audioMs > 0 ? start : undefined}
    />
  );
}

export function PrepareSheet(props: PrepareSheetProps): ReactElement {
  return (
    <Sheet title="Prepare ahead" onClose={props.onClose}>
      <AppText color="inkSoft">
        Prepared audio never stalls, at any speed. It starts at the chapter you are in, and runs
        while Inkhum is open or playing.
      </AppText>
      <RowGroup>
        {SCOPES.map((choice) => (
          <ScopeRow key={choice.scope} {...choice} {...props} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
