import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';
import { useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Tappable } from '../Tappable';
import { useStyles } from './Row.styles';

export interface RowProps extends AccessibilityProps {
  title: string;
  /** For a title of any length, such as a book's. */
  titleLines?: number;
  detail?: string;
  /** The current choice, shown after the title. */
  value?: string;
  icon?: IconName;
  destructive?: boolean;
  /** Takes the place of the chevron that a tappable row ends in. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function Row(props: RowProps): ReactElement {
  const {
    title,
    titleLines,
    detail,
    value,
    icon,
    destructive,
    trailing,
    onPress,
    ...accessibility
  } = props;
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const chevron = onPress && <Icon name="forward" size={18} color="inkSoft" />;
  const content = (
    <>
      {icon && !hasLargeText && (
        <View style={[styles.badge, destructive && styles.quietBadge]}>
          <Icon name={icon} size={20} color={destructive ? 'alert' : 'accent'} />
        </View>
      )}
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <AppText
            color={destructive ? 'alert' : 'ink'}
            numberOfLines={titleLines}
            style={styles.wrapping}
          >
            {title}
          </AppText>
          {value !== undefined && (
            <AppText color="inkSoft" style={styles.wrapping}>
              {value}
            </AppText>
          )}
        </View>
        {detail !== undefined && (
          <AppText variant="supporting" color="inkSoft">
            {detail}
          </AppText>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Tappable {...accessibility} onPress={() => onPress()} style={styles.row}>
      {content}
    </Tappable>
  );
}
