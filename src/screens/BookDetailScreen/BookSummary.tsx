import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BookCover } from '../../components/BookCover';
import { Chip } from '../../components/Chip';
import { useServices } from '../../hooks/useServices';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { BookOverview } from '../../playback/player';
import { useTheme } from '../../theme';
import type { Book } from '../../types/book';
import { formatSpeed } from '../../utils/format';
import { formatLength } from '../../utils/time';
import { findProfile } from '../../voices/findProfile';
import { COVER_WIDTH, COVER_WIDTH_WITH_LARGE_TEXT, styles } from './BookDetailScreen.styles';

interface BookSummaryProps {
  book: Book;
  overview: BookOverview;
  speed: number;
}

function describeTimeLeft({ place, fraction, leftMs }: BookOverview, speed: number): string {
  if (fraction === 1) return 'Finished';
  const length = formatLength(leftMs / speed);
  const timeLeft = place ? `${length} left` : length;
  return speed === 1 ? timeLeft : `${timeLeft} at ${formatSpeed(speed)}`;
}

export function BookSummary({ book, overview, speed }: BookSummaryProps): ReactElement {
  const { device } = useServices();
  const navigation = useStackNavigation();
  const { hasLargeText } = useTheme();
  const voice = findProfile(overview.voiceId);
  return (
    <View style={styles.summary}>
      <BookCover
        title={book.title}
        uri={book.coverPath && device.files.uri(book.coverPath)}
        width={hasLargeText ? COVER_WIDTH_WITH_LARGE_TEXT : COVER_WIDTH}
      />
      <AppText role="heading" variant="headline" centered numberOfLines={4} style={styles.title}>
        {book.title}
      </AppText>
      {book.author !== '' && (
        <AppText color="inkSoft" centered numberOfLines={2}>
          {book.author}
        </AppText>
      )}
      <AppText variant="figure" color="inkSoft" centered>
        {describeTimeLeft(overview, speed)}
      </AppText>
      <Chip
        icon="voice"
        label={voice ? `Read by ${voice.name}` : 'Choose a voice'}
        onPress={() => navigation.navigate('VoicePicker', { bookId: book.id })}
      />
    </View>
  );
}
