// The header of every screen: the way back, the title, and the screen's own `headerRight`.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../components/IconButton';
import Txt from '../components/Txt';
import { Colors, Size, Spacing } from '../constants/theme';

function AppHeader({ title, onBack, headerRight }) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { height: Size.header + top, paddingTop: top }]}>
      {onBack ? <IconButton icon="chevron-back" label="Go back" onPress={onBack} /> : null}
      <Txt
        variant="heading"
        role="heading"
        fixedSize
        numberOfLines={1}
        style={[styles.title, !onBack && styles.first]}
      >
        {title}
      </Txt>
      {headerRight?.()}
    </View>
  );
}

export default memo(AppHeader);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: Colors.border,
    backgroundColor: Colors.surface,
  },
  title: { flex: 1, fontWeight: '600' },
  first: { marginLeft: Spacing.md },
});
