import { Fragment, memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { textStyles, useTheme } from '../../../theme';
import { hasWords } from '../../../utils/words';
import { useStyles } from './pageText.styles';
import { endsParagraph, gapBetween, isRightToLeft, type Paragraph } from './paragraphs';
import { type OpenPage, SegmentText } from './SegmentText';

const HEADING_SCALE = textStyles.bookTitle.fontSize / textStyles.reading.fontSize;
const SKIPPED_SCALE = textStyles.body.fontSize / textStyles.reading.fontSize;
const ACTIONS = [
  { name: 'activate', label: 'Listen from here' },
  { name: 'respell', label: 'Respell a word' },
];

interface ParagraphTextProps {
  page: OpenPage;
  paragraph: Paragraph;
  /** A run of skipped paragraphs is labelled once. */
  followsSkipped: boolean;
}

export const ParagraphText = memo(function ParagraphText(props: ParagraphTextProps): ReactElement {
  const { page, paragraph, followsSkipped } = props;
  const styles = useStyles();
  const { reading } = useTheme();
  const [first] = paragraph;
  const last = paragraph[paragraph.length - 1];

  const isOrnament = !paragraph.some(({ text }) => hasWords(text));
  if (isOrnament) {
    return (
      <AppText
        aria-hidden
        color="inkSoft"
        centered
        style={[reading, styles.paragraph, styles.endedScene]}
      >
        {paragraph.map(({ text }) => text).join(' ')}
      </AppText>
    );
  }

  const isHeading = first.kind === 'heading' && !first.skipped;
  const scale = isHeading ? HEADING_SCALE : first.skipped ? SKIPPED_SCALE : 1;
  return (
    <View
      accessible
      role={isHeading ? 'heading' : undefined}
      // VoiceOver's double tap arrives here, and TalkBack's as the `activate` action.
      onAccessibilityTap={() => page.listenFrom(first)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'activate' ? page.listenFrom(first) : page.respellAnyWord()
      }
      style={[
        styles.paragraph,
        isHeading && styles.headingRoom,
        endsParagraph(last) && styles.ended,
        last.ending === 'scene' && styles.endedScene,
      ]}
    >
      <View style={first.skipped && styles.setBack}>
        {first.skipped && !followsSkipped && (
          <AppText variant="caption" color="inkSoft">
            Skipped · tap to hear
          </AppText>
        )}
        <Text
          style={[
            styles.ahead,
            reading,
            { fontSize: reading.fontSize * scale, lineHeight: reading.lineHeight * scale },
            isRightToLeft(paragraph) && styles.rightToLeft,
            isHeading && styles.heading,
            first.skipped && styles.softened,
          ]}
        >
          {paragraph.map((segment, index) => (
            // Keyed by position, so that the list can recycle these for another paragraph.
            <Fragment key={index}>
              <SegmentText page={page} segment={segment} />
              {gapBetween(segment, paragraph[index + 1])}
            </Fragment>
          ))}
        </Text>
      </View>
    </View>
  );
});
