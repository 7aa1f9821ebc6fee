import type { ReactElement } from 'react';
import { View } from 'react-native';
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
export function Notice({
  text,
  icon = 'info',
  actions = [],
  onDismiss,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Announcement text={text} />
      <View style={styles.message}>
        <Icon name={icon} size={18} color={icon === 'alert' ? 'alert' : 'accent'} />
        <AppText variant="supporting" style={styles.text}>
          {text}
        </AppText>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
          </View>
        )}
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} look="plain" size="compact" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}
