// What floats at the top of the camera: the quota badge, the way to recent checks, and a word when offline.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Colors, Radius, Size, Spacing } from '../../constants/theme';
import useOnline from '../../hooks/useOnline';
import { counted } from '../../services/formats';
import Column from '../Column';
import Icon from '../Icon';
import Notice from '../Notice';
import Row from '../Row';
import Tappable from '../Tappable';
import Txt from '../Txt';

function CameraTopBar({ checksLeft }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const online = useOnline();

  return (
    <Column style={[styles.bar, { paddingTop: insets.top + Spacing.snug }]}>
      <Row spread>
        <Tappable style={[styles.pill, styles.quota]} onPress={() => navigation.navigate('Paywall')}>
          <Txt variant="label" tone="onDark">
            {checksLeft === Infinity ? 'Pro' : `${counted(checksLeft, 'free check')} left`}
          </Txt>
        </Tappable>
        <Tappable style={styles.pill} onPress={() => navigation.navigate('Recent')}>
          <Icon name="time-outline" tone="onDark" />
          <Txt variant="label" tone="onDark">
            Recent
          </Txt>
        </Tappable>
      </Row>
      {online ? null : (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          text="Offline. Keep snapping: checks run when you reconnect."
        />
      )}
    </Column>
  );
}

export default memo(CameraTopBar);

const styles = StyleSheet.create({
  bar: { paddingHorizontal: Spacing.md },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    minHeight: Size.target,
    paddingHorizontal: Spacing.md,
    borderRadius: Radius.pill,
    backgroundColor: Colors.glass,
  },
  quota: { flexShrink: 1 },
});
