import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSettings } from '../../hooks/useStores';
import type { Book } from '../../types/book';

export function MoreSheet({ book, onClose }: { book: Book; onClose(): void }): ReactElement {
  const { settings } = useServices();
  const navigation = useStackNavigation();
  const pausesAfterSentence = useSettings((state) => state.pauseAfterSentence);

  function leaveFor(
    screen: 'Bookmarks' | 'BookSearch' | 'BookDetail' | 'Appearance' | 'Respellings',
  ): void {
    onClose();
    if (screen === 'Appearance' || screen === 'Respellings') navigation.navigate(screen);
    else navigation.navigate(screen, { bookId: book.id });
  }

  return (
    <Sheet title={book.title} onClose={onClose}>
      <RowGroup>
        <Row icon="bookmark" title="Bookmarks" onPress={() => leaveFor('Bookmarks')} />
        <Row icon="search" title="Search this book" onPress={() => leaveFor('BookSearch')} />
        <Row icon="book" title="Book details" onPress={() => leaveFor('BookDetail')} />
      </RowGroup>
      <RowGroup footnote="Hold a word in the text to change how it is said.">
        <Row icon="textSize" title="Theme and text" onPress={() => leaveFor('Appearance')} />
        <Row icon="pencil" title="Pronunciations" onPress={() => leaveFor('Respellings')} />
        <SwitchRow
          icon="pause"
          title="Pause after each sentence"
          on={pausesAfterSentence}
          onChange={(pauseAfterSentence) => settings.setState({ pauseAfterSentence })}
        />
      </RowGroup>
    </Sheet>
  );
}
