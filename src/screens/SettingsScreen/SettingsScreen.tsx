import { type ReactElement, useState } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SpeedSheet } from '../../components/SpeedSheet';
import { SwitchRow } from '../../components/SwitchRow';
import { TopBar } from '../../components/TopBar';
import { useAppearance } from '../../hooks/useAppearance';
import { useAudioCache } from '../../hooks/useAudioCache';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSettings, useVoices } from '../../hooks/useStores';
import { READING_FONTS, themeName } from '../../theme';
import { formatSize, formatSpeed } from '../../utils/format';
import { OptOutSection } from './OptOutSection';
import { PlanSection } from './PlanSection';

function ListeningSection(): ReactElement {
  const { settings, player } = useServices();
  const { navigate } = useStackNavigation();
  const { speed, doubleTapJump, activeVoiceId } = useSettings((state) => state);
  const voice = useVoices().find(({ id, state }) => id === activeVoiceId && state === 'ready');
  const [isChoosingSpeed, setIsChoosingSpeed] = useState(false);
  return (
    <>
      <RowGroup label="Listening">
        <Row
          icon="voice"
          title="Voices"
          value={voice?.name}
          onPress={() => navigate('VoicePicker')}
        />
        <Row
          icon="gauge"
          title="Default speed"
          value={formatSpeed(speed)}
          onPress={() => setIsChoosingSpeed(true)}
        />
        <Row icon="pencil" title="Pronunciations" onPress={() => navigate('Respellings')} />
        <SwitchRow
          icon="tap"
          title="Double tap to jump"
          detail="Single taps only scroll the text"
          on={doubleTapJump}
          onChange={(on) => settings.setState({ doubleTapJump: on })}
        />
      </RowGroup>
      {isChoosingSpeed && (
        <SpeedSheet
          title="Default speed"
          speed={speed}
          onChange={player.setSpeed}
          onClose={() => setIsChoosingSpeed(false)}
        />
      )}
    </>
  );
}

function AppearanceSection(): ReactElement {
  const { navigate } = useStackNavigation();
  const { themeId, fontId, readingScale } = useAppearance();
  const open = (): void => navigate('Appearance');
  return (
    <RowGroup label="Appearance">
      <Row icon="palette" title="Theme" value={themeName(themeId)} onPress={open} />
      <Row icon="book" title="Font family" value={READING_FONTS[fontId].name} onPress={open} />
      <Row
        icon="textSize"
        title="Reading size"
        value={`${Math.round(readingScale * 100)}%`}
        onPress={open}
      />
    </RowGroup>
  );
}

function StorageSection(): ReactElement {
  const { navigate } = useStackNavigation();
  const { usage, askToClear, question } = useAudioCache();
  return (
    <>
      <RowGroup label="Storage">
        <Row
          icon="storage"
          title="Saved audio"
          value={usage && formatSize(usage.bytes)}
          onPress={() => navigate('SavedAudio')}
        />
        <Row icon="trash" title="Clear cache" destructive trailing={null} onPress={askToClear} />
      </RowGroup>
      {question}
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const { navigate } = useStackNavigation();
  return (
    <Screen docked>
      <TopBar title="Settings" />
      <ScrollBody>
        <PlanSection />
        <ListeningSection />
        <AppearanceSection />
        <StorageSection />
        <OptOutSection />
        <RowGroup label="About">
          <Row
            icon="shield"
            title="Privacy"
            onPress={() => navigate('Legal', { page: 'privacy' })}
          />
          <Row icon="document" title="Terms" onPress={() => navigate('Legal', { page: 'terms' })} />
          <Row
            icon="info"
            title="Licences"
            onPress={() => navigate('Legal', { page: 'licences' })}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
