import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { type Colors, LARGE_TEXT_SCALE } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { useStyles } from './SampleTile.styles';

interface SampleTileProps {
  name: string;
  /** Shown side by side, when there are two. */
  palettes: Colors[];
  fontFamily: string;
  chosen: boolean;
  locked: boolean;
  onPress(): void;
}

/** A theme or a font, showing what it looks like. */
export function SampleTile(props: SampleTileProps): ReactElement {
  const { name, palettes, fontFamily, chosen, locked, onPress } = props;
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={locked ? `${name}, Premium` : name}
      onPress={onPress}
      style={[styles.tile, chosen && styles.chosen]}
    >
      <View style={styles.samples}>
        {palettes.map(({ paper, ink, accent }) => (
          <View key={paper} style={[styles.sample, { backgroundColor: paper }]}>
            <Text
              maxFontSizeMultiplier={LARGE_TEXT_SCALE}
              style={[styles.word, { fontFamily, color: ink }]}
            >
              S<Text style={{ color: accent }}>t</Text>ory
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.caption}>
        <AppText variant="control" style={styles.name}>
          {name}
        </AppText>
        {chosen && <Icon name="check" size={18} color="accent" besideText />}
        {locked && <Icon name="lock" size={16} color="inkSoft" besideText />}
      </View>
    </Tappable>
  );
}
