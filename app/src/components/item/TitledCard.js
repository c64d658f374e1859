// A card with a heading, and perhaps one `action` (a Button's props) beside it.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import Button from '../Button';
import Card from '../Card';
import Row from '../Row';
import Txt from '../Txt';

export default function TitledCard({ title, action, children }) {
  return (
    <Card role="group" aria-label={title}>
      <Row>
        <Txt variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Txt>
        {action ? <Button variant="link" style={styles.action} {...action} /> : null}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: { marginVertical: -Spacing.snug, marginRight: -Spacing.sm },
});
