import type { ComponentProps, ReactElement } from 'react';
import { VoiceRow } from '../../components/VoiceRow';
import { useServices } from '../../hooks/useServices';
import { usePlan, usePlayer } from '../../hooks/useStores';
import { FREE_TURBO_MS, lockOnVoice } from '../../plan/gates';
import type { ShelfVoice } from '../../stores/voices';
import { formatSize, formatSpeed, MEGABYTE } from '../../utils/format';
import { formatLength } from '../../utils/time';
import { DOWNLOAD_FAILURE_MESSAGES } from '../../voices/failureMessages';
import type { VoiceChoice } from './useVoiceChoice';
import { describeLock, voiceStatus } from './voiceStatus';

interface PickerRowProps {
  voice: ShelfVoice;
  choice: VoiceChoice;
}

export function PickerRow({ voice, choice }: PickerRowProps): ReactElement {
  const { player, showFailure } = useServices();
  const lockText = usePlan((plan) => describeLock(lockOnVoice(plan, voice)));
  const isMetered = usePlan((plan) => voice.tier === 'turbo' && !plan.isPremium);
  const topSpeed = usePlayer((state) => state.keepsUpTo[voice.id]);
  const isPreviewing = usePlayer(
    ({ sample }) => sample?.kind === 'voicePreview' && sample.voiceId === voice.id,
  );
  const { name, state } = voice;
  const inUse = state === 'ready' && voice.id === choice.currentVoiceId;
  const status = voiceStatus(voice, lockText, inUse);

  const bytes = state === 'ready' ? voice.sizeMb * MEGABYTE : voice.downloadBytes;
  const facts = [`${voice.accent} · ${formatSize(bytes)}`];
  if (isMetered) facts.push(`Free for ${formatLength(FREE_TURBO_MS)} a day`);
  if (topSpeed !== undefined) facts.push(`Keeps up to ${formatSpeed(topSpeed)} here`);

  function action(): ComponentProps<typeof VoiceRow>['action'] {
    if (state === 'downloading') {
      const label = `Cancel downloading ${name}`;
      return { icon: 'close', label, onPress: () => choice.remove(voice) };
    }
    if (state === 'ready') {
      return { icon: 'trash', label: `Remove ${name}`, onPress: () => choice.askToRemove(voice) };
    }
    if (lockText) {
      const icon = voice.tier === 'reward' ? 'gift' : 'lock';
      return { icon, label: `Unlock ${name}`, onPress: () => choice.choose(voice) };
    }
    return { icon: 'download', label: `Download ${name}`, onPress: () => choice.download(voice) };
  }

  function togglePreview(): void {
    if (isPreviewing) player.stopSample();
    else player.previewVoice(voice.id).catch(showFailure);
  }

  const preview = isPreviewing ? 'playing' : 'idle';
  return (
    <VoiceRow
      name={name}
      facts={facts}
      status={status}
      inUse={inUse}
      fraction={state === 'downloading' ? voice.fraction : null}
      failure={voice.failure && DOWNLOAD_FAILURE_MESSAGES[voice.failure]}
      preview={voice.sampleAsset ? preview : 'none'}
      action={action()}
      onChoose={() => choice.choose(voice)}
      onTogglePreview={togglePreview}
      onRetry={() => choice.download(voice)}
      onGiveUp={() => choice.remove(voice)}
    />
  );
}
