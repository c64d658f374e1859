// The single/scan toggle, the shutter, the library and the torch.
import { StyleSheet, View } from 'react-native';
import { Colors, Radius, Size, Spacing } from '../../constants/theme';
import IconButton from '../IconButton';
import Row from '../Row';
import Tappable from '../Tappable';
import Txt from '../Txt';

const MODES = [
  ['Single', false],
  ['Scan', true],
];

export default function CameraControls({ camera, inScan, onMode, onSnap, onPick }) {
  return (
    <>
      <Row role="radiogroup" aria-label="Camera mode" style={styles.modes}>
        {MODES.map(([name, scans]) => (
          <Tappable
            key={name}
            role="radio"
            aria-checked={scans === inScan}
            onPress={() => onMode(scans)}
            style={[styles.mode, scans === inScan && styles.lit]}
          >
            <Txt bold tone={scans === inScan ? 'text' : 'onDark'}>
              {name}
            </Txt>
          </Tappable>
        ))}
      </Row>
      <Row style={styles.buttons}>
        <IconButton
          icon="images-outline"
          label="Pick a photo or screenshot"
          tone="onDark"
          onPress={onPick}
          style={styles.round}
        />
        <Tappable label="Take photo" disabled={!camera.ready} onPress={onSnap} style={styles.shutter}>
          <View style={styles.shutterFace} />
        </Tappable>
        <IconButton
          icon={camera.torch ? 'flash' : 'flash-outline'}
          label="Torch"
          role="switch"
          aria-checked={camera.torch}
          tone={camera.torch ? 'text' : 'onDark'}
          disabled={!camera.ready}
          onPress={camera.toggleTorch}
          style={camera.torch ? styles.lit : styles.round}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  modes: { justifyContent: 'center' },
  mode: {
    justifyContent: 'center',
    minHeight: Size.target,
    paddingHorizontal: Spacing.lg,
    borderRadius: Radius.pill,
  },
  lit: { backgroundColor: Colors.surface },
  buttons: { justifyContent: 'space-evenly' },
  round: { backgroundColor: Colors.glassButton },
  shutter: {
    width: Size.shutter,
    height: Size.shutter,
    padding: Spacing.xs,
    borderWidth: Spacing.xs,
    borderColor: Colors.onDark,
    borderRadius: Radius.pill,
  },
  shutterFace: { flex: 1, borderRadius: Radius.pill, backgroundColor: Colors.onDark },
});
