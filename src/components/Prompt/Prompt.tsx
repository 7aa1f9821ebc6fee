import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Sheet } from '../Sheet';
import { styles } from './Prompt.styles';

interface PromptProps {
  title: string;
  text: string;
  /** The likeliest choice comes first. */
  actions: ButtonProps[];
  onClose(): void;
}

/** A sheet that tells or asks one thing. */
export function Prompt({ title, text, actions, onClose }: PromptProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="inkSoft">{text}</AppText>
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} look={index === 0 ? 'solid' : 'outlined'} {...action} />
        ))}
      </View>
    </Sheet>
  );
}
