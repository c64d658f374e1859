// In the editor's header: whether what is on the screen is also in storage.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import Icon from '../Icon';
import Row from '../Row';
import Txt from '../Txt';

export default function SaveStatus({ isSaved }) {
  const tone = isSaved ? 'muted' : 'bad';
  return (
    <Row gap="xs" style={styles.status}>
      <Icon name={isSaved ? 'checkmark' : 'alert-circle'} size="sm" tone={tone} />
      <Txt variant="label" tone={tone}>
        {isSaved ? 'Saved' : 'Not saved'}
      </Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: Spacing.md },
});
