import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { usePlayer, useSettings } from '../../hooks/useStores';
import { formatSpeed } from '../../utils/format';
import { findProfile } from '../../voices/findProfile';

interface OutpacedNoticeProps {
  onLeaveFor(screen: 'VoicePicker' | 'BookDetail'): void;
  onDismiss?(): void;
}

export function OutpacedNotice({ onLeaveFor, onDismiss }: OutpacedNoticeProps): ReactElement {
  const voice = findProfile(usePlayer((state) => state.voiceId));
  const speed = useSettings((settings) => settings.speed);
  return (
    <Notice
      icon="gauge"
      text={`${voice?.name ?? 'This voice'} can't keep up with ${formatSpeed(speed)} on this phone, so you may hear gaps.`}
      actions={[
        { label: 'Choose a lighter voice', onPress: () => onLeaveFor('VoicePicker') },
        { label: 'Prepare ahead', onPress: () => onLeaveFor('BookDetail') },
      ]}
      onDismiss={onDismiss}
    />
  );
}
