import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { usePlayer, useSettings } from '../../hooks/useStores';
import { LARGE_TEXT_SCALE } from '../../theme';
import { formatLength } from '../../utils/time';

export function StatusLine(): ReactElement {
  const speed = useSettings((settings) => settings.speed);
  const pauseAfterSentence = useSettings((settings) => settings.pauseAfterSentence);
  const text = usePlayer(({ status, bookLeftMs }) => {
    if (status.kind === 'finished') return 'Finished';
    if (status.kind === 'playing' && status.preparing) return 'Preparing audio…';
    if (pauseAfterSentence) return 'Pausing after each sentence';
    return `${formatLength(bookLeftMs / speed)} left in the book`;
  });
  return (
    <AppText variant="caption" color="inkSoft" centered maxFontSizeMultiplier={LARGE_TEXT_SCALE}>
      {text}
    </AppText>
  );
}
