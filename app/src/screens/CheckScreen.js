// The Check tab: the live camera, in single or scan mode.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import CameraCard from '../components/check/CameraCard';
import CameraControls from '../components/check/CameraControls';
import CameraTopBar from '../components/check/CameraTopBar';
import PricePad from '../components/check/PricePad';
import ScanStrip from '../components/check/ScanStrip';
import Column from '../components/Column';
import { Colors, Spacing } from '../constants/theme';
import useAccount from '../hooks/useAccount';
import useAction from '../hooks/useAction';
import useBuyTaps from '../hooks/useBuyTaps';
import useCamera from '../hooks/useCamera';
import useRecords from '../hooks/useRecords';
import useSettings from '../hooks/useSettings';
import useShot from '../hooks/useShot';
import useUser from '../hooks/useUser';
import useWarmTabs from '../hooks/useWarmTabs';
import { freeChecksLeft, scanChecks } from '../utils/checks';

const OTHER_TABS = ['Haul', 'Inventory', 'Settings'];

export default function CheckScreen({ navigation }) {
  const { preferences } = useAccount();
  const user = useUser();
  const settings = useSettings();
  const checks = useRecords('checks');
  const focused = useIsFocused();
  const camera = useCamera();
  const inScan = settings.scanMode && user.isPro;
  const { shot, snap, pick, submit, retake } = useShot({ capture: camera.capture, inScan });
  const scan = useMemo(() => scanChecks(checks ?? []), [checks]);
  useBuyTaps(scan);
  useWarmTabs(OTHER_TABS);

  const setMode = useAction((scanMode) =>
    scanMode && !user.isPro
      ? navigation.navigate('Paywall', { reason: 'scan' })
      : preferences.save({ scanMode }),
  );

  return (
    <View style={styles.screen}>
      {focused ? <StatusBar style="light" /> : null}
      {camera.viewProps ? (
        <CameraView animateShutter={false} style={StyleSheet.absoluteFill} {...camera.viewProps} />
      ) : null}
      <CameraTopBar checksLeft={freeChecksLeft(user, checks ?? [])} />
      <Column grow>{camera.obstacle ? <CameraCard camera={camera} onPick={pick} /> : null}</Column>
      <View style={styles.panel}>
        {inScan || scan.length > 0 ? <ScanStrip checks={scan} /> : null}
        <CameraControls camera={camera} inScan={inScan} onMode={setMode.run} onSnap={snap} onPick={pick} />
      </View>
      {shot ? (
        <PricePad
          previewUri={shot.previewUri}
          lastSource={settings.source}
          submitTitle={inScan ? 'Add to scan' : 'Check price'}
          onSubmit={submit}
          onRetake={retake}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: Colors.viewfinder },
  panel: { gap: Spacing.sm, paddingVertical: Spacing.snug, backgroundColor: Colors.glass },
});
