import { useContext, type ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { spacing } from '../theme';
import { ScreenLayoutContext } from './screenLayout';

/**
 * The virtualized list of a `<Screen isScrollable={false}>`. It takes the
 * screen's padding, tab bar clearance and pull to refresh.
 */
export function ScreenList<Item>({
  contentContainerStyle,
  ...listProps
}: FlatListProps<Item>): ReactElement {
  const { paddingHorizontal, paddingBottom, refreshControl } =
    useContext(ScreenLayoutContext);
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={{ marginHorizontal: -paddingHorizontal }}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal, paddingBottom },
        contentContainerStyle,
      ]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
});
