import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius } from '../theme';
import { AnimatedView } from './animation';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: '120ms',
} as const;

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so its label is part of the touch target. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <AnimatedView
              style={[styles.thumb, value && styles.thumbOn, THUMB_TRANSITION]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: 50,
    padding: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.secondaryText,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    transform: [{ translateX: 0 }],
  },
  thumbOn: {
    backgroundColor: colors.onPrimary,
    transform: [{ translateX: 20 }],
  },
}));
