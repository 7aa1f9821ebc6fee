import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatPercent } from '../../utils/format';
import { Announcement } from '../Announcement';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { useStyles } from './ProgressCard.styles';

interface ProgressCardProps {
  title: string;
  detail: string;
  /** For a detail of any length, such as a file's name. */
  detailLines?: number;
  fraction: number;
  action: ButtonProps;
}

/** Long work that is under way, with a way to stop it. */
export function ProgressCard(props: ProgressCardProps): ReactElement {
  const { title, detail, detailLines, fraction, action } = props;
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Announcement text={`${title}. ${detail}`} />
      <AppText variant="strong">{title}</AppText>
      <AppText variant="supporting" color="inkSoft" numberOfLines={detailLines}>
        {detail}
      </AppText>
      <View style={styles.footer}>
        <View style={styles.bar}>
          <ProgressBar fraction={fraction} label={title} />
        </View>
        <AppText variant="figure" color="inkSoft" aria-hidden>
          {formatPercent(fraction)}
        </AppText>
        <Button look="plain" size="compact" {...action} />
      </View>
    </View>
  );
}
