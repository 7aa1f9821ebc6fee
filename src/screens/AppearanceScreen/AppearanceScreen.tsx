import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/RowGroup';
import { SampleTile } from '../../components/SampleTile';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Slider } from '../../components/Slider';
import { TopBar } from '../../components/TopBar';
import { useAppearance } from '../../hooks/useAppearance';
import { useServices } from '../../hooks/useServices';
import { usePlan } from '../../hooks/useStores';
import { mayUseFont, mayUseTheme } from '../../plan/gates';
import { PALETTES, READING_FONTS, themeName, useTheme } from '../../theme';
import type { StackProps } from '../../types/routes';
import { FONT_IDS, READING_SCALE, type Settings, THEME_IDS } from '../../types/settings';
import { styles } from './AppearanceScreen.styles';

const NARROWEST_FOR_TWO_TILES = 300;

const asPercent = (scale: number): string => `${Math.round(scale * 100)}%`;

function TileGrid({ label, children }: { label: string; children: ReactElement[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fitsTwo = width >= NARROWEST_FOR_TWO_TILES * fontScale;
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="sectionLabel" color="inkSoft" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.grid}>
        {children.map((tile) => (
          <View key={tile.key} style={[styles.cell, fitsTwo && styles.halfCell]}>
            {tile}
          </View>
        ))}
      </View>
    </View>
  );
}

export function AppearanceScreen({ navigation }: StackProps<'Appearance'>): ReactElement {
  const { settings } = useServices();
  const { colors, reading } = useTheme();
  const { themeId, fontId, readingScale } = useAppearance();
  const plan = usePlan((state) => state);
  const [draggedScale, setDraggedScale] = useState<number | null>(null);

  function choose(change: Partial<Settings>, allowed: boolean): void {
    if (allowed) settings.setState(change);
    else navigation.navigate('Paywall', { reason: 'appearance' });
  }

  return (
    <Screen>
      <TopBar title="Appearance" onLeave={navigation.goBack} />
      <ScrollBody>
        <RowGroup label={`Reading size · ${asPercent(draggedScale ?? readingScale)}`}>
          <View style={styles.size}>
            <Slider
              label="Reading size"
              valueText={asPercent(readingScale)}
              value={readingScale}
              range={READING_SCALE}
              onDrag={setDraggedScale}
              onChange={(scale) => settings.setState({ readingScale: scale })}
            />
            <AppText style={reading}>This is how your books will look.</AppText>
          </View>
        </RowGroup>
        <TileGrid label="Theme">
          {THEME_IDS.map((id) => (
            <SampleTile
              key={id}
              name={themeName(id)}
              palettes={
                id === 'system'
                  ? [PALETTES.light.colors, PALETTES.dark.colors]
                  : [PALETTES[id].colors]
              }
              fontFamily={reading.fontFamily}
              chosen={id === themeId}
              locked={!mayUseTheme(plan, id)}
              onPress={() => choose({ themeId: id }, mayUseTheme(plan, id))}
            />
          ))}
        </TileGrid>
        <TileGrid label="Font family">
          {FONT_IDS.map((id) => (
            <SampleTile
              key={id}
              name={READING_FONTS[id].name}
              palettes={[colors]}
              fontFamily={READING_FONTS[id].family}
              chosen={id === fontId}
              locked={!mayUseFont(plan, id)}
              onPress={() => choose({ fontId: id }, mayUseFont(plan, id))}
            />
          ))}
        </TileGrid>
      </ScrollBody>
    </Screen>
  );
}
