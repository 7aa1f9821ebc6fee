import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Announcement } from '../Announcement';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Icon, type IconName } from '../Icon';
import { useStyles } from './EmptyState.styles';

interface EmptyStateProps {
  /** An icon's name, or an illustration. `alert` marks a failure, which is announced. */
  picture: IconName | ReactElement;
  headline: string;
  text?: string;
  actions?: ButtonProps[];
}

/** Fills the space where there is nothing to show, and says what to do next. */
export function EmptyState(props: EmptyStateProps): ReactElement {
  const { picture, headline, text, actions = [] } = props;
  const styles = useStyles();
  const drawing: ReactNode =
    typeof picture === 'string' ? (
      <View style={styles.disc}>
        <Icon name={picture} size={36} color="accent" />
      </View>
    ) : (
      picture
    );
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {drawing}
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
      <View style={styles.stack}>
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
      </View>
    </ScrollView>
  );
}
