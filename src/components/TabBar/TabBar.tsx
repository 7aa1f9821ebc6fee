import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LARGE_TEXT_SCALE } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { useStyles } from './TabBar.styles';

interface TabBarProps {
  tabs: { name: string; icon: IconName }[];
  currentName: string;
  onSelect(name: string): void;
}

export function TabBar({ tabs, currentName, onSelect }: TabBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, icon }, index) => {
        const isCurrent = name === currentName;
        const color = isCurrent ? 'accent' : 'inkSoft';
        return (
          <Tappable
            key={name}
            role="tab"
            aria-selected={isCurrent}
            // iOS has no trait for this role, so VoiceOver would read only the name.
            aria-valuetext={Platform.select({ ios: `Tab ${index + 1} of ${tabs.length}` })}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isCurrent && styles.currentPill]}>
              <Icon name={icon} size={22} color={color} />
            </View>
            <AppText variant="caption" color={color} maxFontSizeMultiplier={LARGE_TEXT_SCALE}>
              {name}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}
