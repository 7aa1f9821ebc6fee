import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { styles } from './Prompt.styles';

interface PromptProps {
  title: string;
  /** The book or voice that is meant. A long title is cut short. */
  subject?: string;
  text: string;
  /** What to try, where no button can do it. */
  advice?: string;
  /** The likeliest choice comes first. */
  actions: ButtonProps[];
  onClose(): void;
}

/** A sheet that tells or asks one thing. */
export function Prompt(props: PromptProps): ReactElement {
  const { title, subject, text, advice, actions, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      {subject !== undefined && (
        <AppText variant="bookTitle" numberOfLines={2}>
          {subject}
        </AppText>
      )}
      <AppText color="inkSoft">{text}</AppText>
      {advice !== undefined && <Notice text={advice} />}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} look={index === 0 ? 'solid' : 'outlined'} {...action} />
        ))}
      </View>
    </Sheet>
  );
}
