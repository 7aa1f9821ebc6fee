import { type ReactElement, useState } from 'react';
import { Image, Text, View } from 'react-native';
import { clothFor } from '../../theme';
import { hasWords } from '../../utils/words';
import { styles } from './BookCover.styles';

const HEIGHT_PER_WIDTH = 3 / 2;
const NARROWEST_WITH_TITLE = 80;

interface BookCoverProps {
  title: string;
  uri: string | null;
  width: number;
}

/** A book with no cover, or one that fails to load, gets a cloth binding set in type. */
export function BookCover({ title, uri, width }: BookCoverProps): ReactElement {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const fitsTitle = width >= NARROWEST_WITH_TITLE;
  const fontSize = width * (fitsTitle ? 0.115 : 0.5);
  const size = { width, height: width * HEIGHT_PER_WIDTH };
  return (
    <View aria-hidden style={[styles.cover, size, { backgroundColor: clothFor(title) }]}>
      {uri !== null && uri !== failedUri ? (
        <Image
          // A recycled row would go on showing its last book's cover until this one loaded.
          key={uri}
          source={{ uri }}
          resizeMethod="resize"
          onError={() => setFailedUri(uri)}
          style={styles.picture}
        />
      ) : (
        <View style={[styles.frame, { margin: width * 0.06, padding: width * 0.05 }]}>
          <Text
            allowFontScaling={false}
            numberOfLines={6}
            style={[styles.lettering, { fontSize, lineHeight: fontSize * 1.25 }]}
          >
            {fitsTitle ? title : Array.from(title).find(hasWords)}
          </Text>
        </View>
      )}
    </View>
  );
}
