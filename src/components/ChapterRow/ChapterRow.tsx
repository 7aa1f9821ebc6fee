import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatPercent } from '../../utils/format';
import { formatLength } from '../../utils/time';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Tappable } from '../Tappable';
import { useStyles } from './ChapterRow.styles';

interface ChapterRowProps {
  title: string;
  /** At 1x. */
  lengthMs: number;
  speed: number;
  heardFraction: number;
  cachedFraction: number;
  current: boolean;
  onPlay(): void;
}

export function ChapterRow(props: ChapterRowProps): ReactElement {
  const { title, lengthMs, speed, heardFraction, cachedFraction, current, onPlay } = props;
  const styles = useStyles();
  const isCached = cachedFraction === 1;

  const facts = [formatLength(lengthMs / speed)];
  if (heardFraction === 1) facts.push('Heard');
  else if (heardFraction >= 0.01) facts.push(`${formatPercent(heardFraction)} heard`);
  if (isCached) facts.push('Audio ready');
  else if (cachedFraction >= 0.01) facts.push(`${formatPercent(cachedFraction)} ready`);

  return (
    <Tappable
      aria-label={[title, ...facts].join(', ')}
      aria-selected={current}
      onPress={onPlay}
      style={styles.row}
    >
      <View style={styles.words}>
        <AppText variant={current ? 'strong' : 'body'} color={current ? 'accent' : 'ink'}>
          {title}
        </AppText>
        <AppText variant="figure" color="inkSoft">
          {facts.join(' · ')}
        </AppText>
        {current && <ProgressBar fraction={heardFraction} />}
      </View>
      {isCached && <Icon name="storage" size={20} color="positive" />}
    </Tappable>
  );
}
