// Stands in for the camera when it can't run: why, how to mend it, and the library instead.
import { ScrollView, StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import Button from '../Button';
import Card from '../Card';
import Txt from '../Txt';

const WHY = 'Flipwren prices an item from its photo, and uses the camera for nothing else.';

export default function CameraCard({ camera, onPick }) {
  const { systemSettings } = useAccount().services;
  const { title, text, mend, onMend } = {
    unasked: { title: 'Allow the camera', text: WHY, mend: 'Allow camera', onMend: camera.askPermission },
    denied: {
      title: 'The camera is turned off',
      text: WHY,
      mend: 'Open settings',
      onMend: () => systemSettings.open(),
    },
    broken: {
      title: 'The camera didn’t start',
      text: 'There may be no camera, or another app may be using it.',
      mend: 'Try again',
      onMend: camera.restart,
    },
  }[camera.obstacle];
  const mending = useAction(onMend);

  return (
    <ScrollView contentContainerStyle={styles.middle}>
      <Card>
        <Txt variant="heading" role="heading">
          {title}
        </Txt>
        <Txt tone="muted">{text}</Txt>
        <Button small title={mend} onPress={mending.run} />
        <Button small variant="outline" title="Choose from library" onPress={onPick} />
        {camera.obstacle === 'denied' && camera.canAskAgain ? (
          <Button small variant="link" title="Ask me again" onPress={camera.askPermission} />
        ) : null}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', padding: Spacing.md },
});
