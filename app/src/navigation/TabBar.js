// The tab bar. A tab change redraws only the two tabs involved. A dot on Inventory means news from eBay.
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../components/Icon';
import Tappable from '../components/Tappable';
import Txt from '../components/Txt';
import { Colors, Radius, Size, Spacing } from '../constants/theme';

const ICONS = { Check: 'scan', Haul: 'bag-handle', Inventory: 'shirt', Settings: 'settings' };

const TabButton = memo(function TabButton({ name, selected, hasNews, navigate }) {
  const tone = selected ? 'accent' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      label={hasNews ? `${name}, news from eBay` : name}
      onPress={() => navigate(name)}
      style={styles.tab}
    >
      <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} size="lg" tone={tone} />
      <Txt variant="caption" tone={tone} bold fixedSize>
        {name}
      </Txt>
      {hasNews ? <View style={styles.dot} /> : null}
    </Tappable>
  );
});

export default function TabBar({ state, navigation, insets, news }) {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, index) => (
        <TabButton
          key={name}
          name={name}
          selected={index === state.index}
          hasNews={name === 'Inventory' && news > 0}
          navigate={navigation.navigate}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: Colors.border,
    backgroundColor: Colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: Spacing.xxs, height: Size.tabBar },
  dot: {
    position: 'absolute',
    top: Spacing.xs,
    left: '60%',
    width: Spacing.snug,
    height: Spacing.snug,
    borderRadius: Radius.pill,
    backgroundColor: Colors.bad,
  },
});
