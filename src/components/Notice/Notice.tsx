import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { Announcement } from '../Announcement';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { useStyles } from './Notice.styles';

interface NoticeProps {
  text: string;
  /** `alert` marks a failure. */
  icon?: IconName;
  actions?: ButtonProps[];
  onDismiss?(): void;
}

/** A message that sits in the page, with what can be done about it. */
export function Notice(props: NoticeProps): ReactElement {
  const { text, icon = 'info', actions = [], onDismiss } = props;
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const buttons =
    onDismiss && hasLargeText ? [...actions, { label: 'Dismiss', onPress: onDismiss }] : actions;
  return (
    <View style={styles.notice}>
      <Announcement text={text} />
      <View style={styles.message}>
        {!hasLargeText && (
          <Icon name={icon} size={18} color={icon === 'alert' ? 'alert' : 'accent'} besideText />
        )}
        <AppText variant="supporting" style={styles.text}>
          {text}
        </AppText>
        {onDismiss && !hasLargeText && (
          <View style={styles.dismiss}>
            <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
          </View>
        )}
      </View>
      {buttons.length > 0 && (
        <View style={styles.actions}>
          {buttons.map((button) => (
            <Button key={button.label} look="plain" size="compact" {...button} />
          ))}
        </View>
      )}
    </View>
  );
}
