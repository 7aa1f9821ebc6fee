import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { BookCover } from '../BookCover';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { COVER_WIDTH, useStyles } from './CatalogRow.styles';

const NARROWEST_WORDS = 110;

interface CatalogRowProps {
  title: string;
  author: string;
  language: string;
  coverUrl: string;
  /** Null unless it is downloading. */
  fraction: number | null;
  failure: string | null;
  action: ButtonProps;
}

export function CatalogRow(props: CatalogRowProps): ReactElement {
  const { title, author, language, coverUrl, fraction, failure, action } = props;
  const styles = useStyles();
  const { fontScale, hasLargeText } = useTheme();
  return (
    <View style={styles.row}>
      {!hasLargeText && <BookCover title={title} uri={coverUrl} width={COVER_WIDTH} />}
      <View style={styles.body}>
        <View>
          <AppText variant="bookTitle" numberOfLines={3}>
            {title}
          </AppText>
          <View style={styles.summary}>
            <View style={[styles.words, { flexBasis: NARROWEST_WORDS * fontScale }]}>
              {author !== '' && (
                <AppText variant="supporting" color="inkSoft" numberOfLines={2}>
                  {author}
                </AppText>
              )}
              <AppText variant="caption" color="inkSoft">
                {language}
              </AppText>
            </View>
            <Button size="compact" spokenLabel={`${action.label} ${title}`} {...action} />
          </View>
        </View>
        {fraction !== null && <ProgressBar fraction={fraction} label={`Downloading ${title}`} />}
        {failure !== null && <Notice icon="alert" text={failure} />}
      </View>
    </View>
  );
}

/** The row's shape, shown while the catalog loads. */
export function CatalogRowSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.blankCover} />
      <View style={styles.body}>
        <View style={[styles.blankLine, { width: '70%' }]} />
        <View style={[styles.blankLine, { width: '40%' }]} />
      </View>
    </View>
  );
}
