// A check in a list: it opens its Verdict when tapped.
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { Spacing } from '../../constants/theme';
import useCheckStatus from '../../hooks/useCheckStatus';
import { dollars, timeAgo } from '../../services/formats';
import { nameOf } from '../../utils/checks';
import Badge from '../Badge';
import Column from '../Column';
import Photo from '../Photo';
import Profit from '../Profit';
import Row from '../Row';
import Tappable from '../Tappable';
import Txt from '../Txt';

export default function CheckSummary({ check }) {
  const navigation = useNavigation();
  const { judgement, word, tone } = useCheckStatus(check);

  return (
    <Tappable onPress={() => navigation.navigate('Verdict', { checkId: check.id })} style={styles.summary}>
      <Photo name={check.photo} />
      <Column gap="xs" grow>
        <Txt bold numberOfLines={2}>
          {nameOf(check) ?? 'Not named yet'}
        </Txt>
        <Row wrap>
          <Badge text={word} tone={tone} />
          {judgement?.best ? <Profit variant="small" signed cents={judgement.best.profit} /> : null}
        </Row>
        <Txt variant="small" tone="muted">
          Tag {dollars(check.tagPrice)} · {timeAgo(check.createdAt)}
        </Txt>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: Spacing.snug },
});
