import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Announcement } from '../Announcement';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Icon, type IconName } from '../Icon';
import { DISC_SIZE, useStyles } from './EmptyState.styles';

const HEIGHT_OF_WORDS_AND_BARS = 450;

interface EmptyStateProps {
  /** An icon's name, or an illustration. `alert` marks a failure, which is announced. */
  picture: IconName | ReactElement;
  headline: string;
  text?: string;
  actions?: ButtonProps[];
}

/** Takes the height that the words leave, and goes when that is too little. */
function Picture({ picture }: Pick<EmptyStateProps, 'picture'>): ReactElement | null {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const room = height - HEIGHT_OF_WORDS_AND_BARS * fontScale;
  if (room < DISC_SIZE) return null;
  if (typeof picture !== 'string') {
    return <View style={[styles.illustration, { maxHeight: room }]}>{picture}</View>;
  }
  return (
    <View style={styles.disc}>
      <Icon name={picture} size={36} color="accent" />
    </View>
  );
}

/** Fills the space where there is nothing to show, and says what to do next. */
export function EmptyState(props: EmptyStateProps): ReactElement {
  const { picture, headline, text, actions = [] } = props;
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Picture picture={picture} />
      {picture === 'alert' && <Announcement text={headline} />}
      <View style={styles.stack}>
        <AppText role="heading" variant="headline" centered>
          {headline}
        </AppText>
        {text !== undefined && (
          <AppText color="inkSoft" centered>
            {text}
          </AppText>
        )}
      </View>
      {actions.length > 0 && (
        <View style={styles.stack}>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </View>
      )}
    </ScrollView>
  );
}
