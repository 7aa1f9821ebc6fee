import type { ReactElement } from 'react';
import { Text, useWindowDimensions, View } from 'react-native';
import { clothFor, type ColorName } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Tappable } from '../Tappable';
import { useStyles } from './VoiceRow.styles';

const NARROWEST_WORDS = 130;
const WIDTH_OF_TILE_BUTTONS_AND_MARGINS = 220;

export interface VoiceStatus {
  icon?: IconName;
  text: string;
  color: ColorName;
}

interface VoiceRowProps {
  name: string;
  facts: string[];
  status: VoiceStatus;
  inUse: boolean;
  /** Null unless it is downloading. */
  fraction: number | null;
  failure: string | null;
  preview: 'idle' | 'playing' | 'none';
  action: { icon: IconName; label: string; onPress(): void };
  onChoose(): void;
  onTogglePreview(): void;
  /** The two ways on from a download that has failed. */
  onRetry(): void;
  onGiveUp(): void;
}

export function VoiceRow(props: VoiceRowProps): ReactElement {
  const { name, facts, status, inUse, fraction, failure, preview, action } = props;
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const wordsWidth = NARROWEST_WORDS * fontScale;
  const hasRoomForTile = width >= wordsWidth + WIDTH_OF_TILE_BUTTONS_AND_MARGINS;
  return (
    <View style={[styles.card, inUse && styles.inUse]}>
      <View style={styles.row}>
        <Tappable
          role="radio"
          aria-checked={inUse}
          aria-label={[name, ...facts, status.text].join(', ')}
          onPress={props.onChoose}
          style={[styles.summary, { flexBasis: wordsWidth }]}
        >
          {hasRoomForTile && (
            <View style={[styles.tile, { backgroundColor: clothFor(name) }]}>
              <Text allowFontScaling={false} style={styles.initial}>
                {name[0]}
              </Text>
            </View>
          )}
          <View style={styles.words}>
            <AppText variant="strong">{name}</AppText>
            {facts.map((fact) => (
              <AppText key={fact} variant="supporting" color="inkSoft">
                {fact}
              </AppText>
            ))}
            <View style={styles.status}>
              {status.icon && <Icon name={status.icon} size={14} color={status.color} besideText />}
              <AppText variant="caption" color={status.color} style={styles.words}>
                {status.text}
              </AppText>
            </View>
          </View>
        </Tappable>
        <View style={styles.actions}>
          {preview !== 'none' && (
            <Button
              label={preview === 'playing' ? 'Stop' : 'Preview'}
              spokenLabel={preview === 'playing' ? `Stop previewing ${name}` : `Preview ${name}`}
              look="plain"
              size="compact"
              onPress={props.onTogglePreview}
            />
          )}
          <IconButton {...action} />
        </View>
      </View>
      {fraction !== null && <ProgressBar fraction={fraction} label={`Downloading ${name}`} />}
      {failure !== null && (
        <Notice
          icon="alert"
          text={failure}
          actions={[
            { label: 'Cancel', spokenLabel: `Cancel downloading ${name}`, onPress: props.onGiveUp },
            { label: 'Retry', spokenLabel: `Retry downloading ${name}`, onPress: props.onRetry },
          ]}
        />
      )}
    </View>
  );
}
