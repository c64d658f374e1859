// A running job's progress, and the way to stop it.
import { StyleSheet } from 'react-native';
import { Size } from '../../constants/theme';
import Button from '../Button';
import Column from '../Column';
import ProgressBar from '../ProgressBar';
import Row from '../Row';

export default function JobFooter({ job }) {
  return (
    <Row gap="md" style={styles.row}>
      <Column grow>
        <ProgressBar {...job.progress} />
      </Column>
      <Button variant="link" title="Stop" onPress={job.stop} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: Size.mainButton },
});
