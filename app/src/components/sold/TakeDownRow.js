// One marketplace of the take-down checklist. Ticking a listing that the app published ends it on eBay.
import { StyleSheet } from 'react-native';
import { marketById } from '@flipwren/common/markets';
import { Spacing } from '../../constants/theme';
import useAccount from '../../hooks/useAccount';
import useEndingAction from '../../hooks/useEndingAction';
import { isPublishedByApp } from '../../utils/postings';
import Button from '../Button';
import CheckRow from '../CheckRow';
import OpenListing from '../item/OpenListing';
import Row from '../Row';
import Txt from '../Txt';

export default function TakeDownRow({ item, posting }) {
  const { sales } = useAccount();
  const { name } = marketById(posting.market);
  const tick = useEndingAction((options, removed) =>
    sales.setRemoved(item.id, posting.market, removed, options),
  );
  const shortcut = isPublishedByApp(posting) ? (
    <Button
      variant="link"
      title="End listing"
      label="End listing on eBay"
      busy={tick.busy}
      onPress={() => tick.run(true)}
    />
  ) : (
    <OpenListing posting={posting} />
  );

  return (
    <Row wrap gap="xxs" style={styles.row}>
      <Txt bold style={styles.name}>
        {name}
      </Txt>
      {posting.removed ? null : shortcut}
      <CheckRow
        text="Removed"
        label={`Removed from ${name}`}
        checked={Boolean(posting.removed)}
        // Unticking can't put an ended listing back up.
        disabled={posting.endedOnEbay}
        onChange={tick.run}
        style={styles.tick}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end', paddingVertical: Spacing.xxs },
  name: { flexGrow: 1 },
  tick: { gap: Spacing.sm, paddingLeft: Spacing.xs },
});
