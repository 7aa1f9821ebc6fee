import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useAddBook } from '../hooks/useAddBook';
import { useServices } from '../hooks/useServices';
import { useStackNavigation } from '../hooks/useStackNavigation';
import type { IncomingFile } from '../types/files';

/** Imports what another app sends with "Open with Inkhum", in view of the Library. */
export function OpenedBooks(): ReactElement | null {
  const { inbox, library, settings, showFailure } = useServices();
  const navigation = useStackNavigation();
  const { showResult, refusal } = useAddBook();

  const receive = useEffectEvent((file: IncomingFile) => {
    if (settings.getState().welcomed) {
      navigation.navigate('Tabs', { screen: 'Library' }, { pop: true });
    } else {
      settings.setState({ welcomed: true });
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    }
    library.add(file).then(showResult, showFailure);
  });
  useEffect(() => inbox.collect((file) => receive(file)), [inbox]);

  return refusal;
}
