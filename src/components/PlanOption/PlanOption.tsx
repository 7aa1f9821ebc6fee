import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Tappable } from '../Tappable';
import { useStyles } from './PlanOption.styles';

interface PlanOptionProps {
  name: string;
  /** What is billed, and how often. The stores require it to stand out the most. */
  billed: string;
  perk: string | null;
  chosen: boolean;
  onPress(): void;
}

export function PlanOption({ name, billed, perk, chosen, onPress }: PlanOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-label={[name, billed, perk].filter(Boolean).join(', ')}
      aria-checked={chosen}
      onPress={() => onPress()}
      style={[styles.card, chosen && styles.chosenCard]}
    >
      <View style={[styles.dot, chosen && styles.chosenDot]}>
        {chosen && <Icon name="check" size={16} color="onAccent" />}
      </View>
      <View style={styles.words}>
        <View style={styles.wrapping}>
          <AppText variant="strong">{name}</AppText>
          {perk !== null && (
            <AppText variant="supporting" color="accent">
              {perk}
            </AppText>
          )}
        </View>
        <AppText variant="title" style={styles.wrapping}>
          {billed}
        </AppText>
      </View>
    </Tappable>
  );
}
