import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatPercent } from '../../utils/format';
import { AppText } from '../AppText';
import { BookCover } from '../BookCover';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Tappable } from '../Tappable';
import { styles } from './BookTile.styles';

const MANAGE_ACTIONS = [{ name: 'manage', label: 'Rename or delete' }];

interface BookTileProps {
  title: string;
  author: string;
  coverUri: string | null;
  fraction: number;
  readOnly: boolean;
  coverWidth: number;
  /** Sets the words beside the cover instead of under it. */
  asRow: boolean;
  onOpen(): void;
  onManage(): void;
}

function describeProgress(fraction: number): string {
  if (fraction === 0) return 'Not started';
  return fraction === 1 ? 'Finished' : `${formatPercent(fraction)} heard`;
}

export function BookTile(props: BookTileProps): ReactElement {
  const { title, author, coverUri, fraction, readOnly, coverWidth, asRow, onOpen, onManage } =
    props;
  const progress = describeProgress(fraction);
  return (
    <Tappable
      aria-label={[title, author, progress, readOnly && 'Read-only'].filter(Boolean).join(', ')}
      accessibilityActions={MANAGE_ACTIONS}
      onAccessibilityAction={onManage}
      onPress={onOpen}
      onLongPress={onManage}
      style={[styles.tile, asRow && styles.row]}
    >
      <BookCover title={title} uri={coverUri} width={coverWidth} />
      <View style={[styles.caption, asRow && styles.captionBeside]}>
        <ProgressBar fraction={fraction} />
        <View>
          <AppText variant="bookTitle" numberOfLines={3}>
            {title}
          </AppText>
          {author !== '' && (
            <AppText variant="supporting" color="inkSoft" numberOfLines={2}>
              {author}
            </AppText>
          )}
          <View style={styles.status}>
            {readOnly && <Icon name="lock" size={14} color="inkSoft" besideText />}
            <AppText variant="caption" color={fraction === 1 && !readOnly ? 'positive' : 'inkSoft'}>
              {readOnly ? 'Read-only' : progress}
            </AppText>
          </View>
        </View>
      </View>
    </Tappable>
  );
}
