// A screen's frame: content that scrolls clear of the keyboard and home bar, over a fixed `footer` of actions.
// With `list` (a FlatList's props) the content is that list, and `children` head it.
import { useContext } from 'react';
import { FlatList, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors, Spacing } from '../constants/theme';

// A `gap` would belong to no row, and when FlatList's window ends in one it mounts every row above.
const RowGap = () => <View style={styles.rowGap} />;

export default function Screen({ list, footer, headerless, scrollRef, children }) {
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const homeBar = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const scrolling = {
    ref: scrollRef,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.content,
      !list && styles.spaced,
      !footer && { paddingBottom: Spacing.md + homeBar },
    ],
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerless ? 0 : headerHeight}
      style={[styles.screen, headerless && { paddingTop: insets.top }]}
    >
      {list ? (
        <FlatList
          {...scrolling}
          strictMode
          initialNumToRender={7}
          maxToRenderPerBatch={6}
          windowSize={5}
          ListHeaderComponent={children ? <View style={styles.heading}>{children}</View> : null}
          ItemSeparatorComponent={RowGap}
          ListFooterComponentStyle={styles.listFooter}
          {...list}
        />
      ) : (
        <ScrollView tabIndex={0} {...scrolling}>
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Spacing.snug + homeBar }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise restyle every element each time that the tab is hidden or shown.
  screen: { flex: 1, backgroundColor: Colors.page, pointerEvents: 'auto' },
  content: { flexGrow: 1, padding: Spacing.md },
  spaced: { gap: Spacing.snug },
  rowGap: { height: Spacing.snug },
  listFooter: { paddingTop: Spacing.snug },
  heading: { gap: Spacing.snug, paddingBottom: Spacing.snug },
  footer: {
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    paddingTop: Spacing.snug,
    borderTopWidth: 1,
    borderTopColor: Colors.border,
    backgroundColor: Colors.surface,
  },
});
