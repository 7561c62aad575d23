import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';

/** A responder and not a Pressable, so that it never takes keyboard focus. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
      style={styles.backdrop}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, opacity: 0.55, backgroundColor: colors.backdrop },
}));
