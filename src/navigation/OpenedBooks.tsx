import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useAddBook } from '../hooks/useAddBook';
import { useServices } from '../hooks/useServices';
import { useStackNavigation } from '../hooks/useStackNavigation';
import type { IncomingFile } from '../types/files';

/** Imports what another app sends with "Open with Inkhum", in view of the Library. */
export function OpenedBooks(): ReactElement | null {
  const { device, library, settings } = useServices();
  const navigation = useStackNavigation();
  const { showResult, refusal } = useAddBook();

  const receive = useEffectEvent((file: IncomingFile) => {
    settings.setState({ welcomed: true });
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    void library.add(file).then(showResult);
  });
  useEffect(() => device.onBookOpened((file) => receive(file)), [device]);

  return refusal;
}
