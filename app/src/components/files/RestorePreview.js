// A backup that has passed its checks, and what restoring it would change.
import { useState } from 'react';
import { counted, dollars, fullDate } from '../../services/formats';
import { marketNames } from '../../utils/postings';
import Button from '../Button';
import Card from '../Card';
import CheckRow from '../CheckRow';
import Notice from '../Notice';
import Row from '../Row';
import Screen from '../Screen';
import JobFooter from './JobFooter';
import Lead from './Lead';
import RestoreTotals from './RestoreTotals';

const namesOf = (markets) => marketNames(markets.map((market) => ({ market })));

const settingsInWords = ({ marketplaces, minProfit, ownFees }) =>
  [
    marketplaces && `Marketplaces: ${namesOf(marketplaces)}`,
    minProfit !== undefined && `Minimum profit: ${dollars(minProfit)}`,
    ownFees && `Your own fees for ${namesOf(ownFees)}`,
  ]
    .filter(Boolean)
    .join('\n');

const effectsInWords = ({ updated, newerHere }) =>
  [
    updated > 0 && `${counted(updated, 'item')} on this phone will get the backup’s newer copy.`,
    newerHere > 0 && `${counted(newerHere, 'item')} that you changed since will keep your changes.`,
    'Whatever is only on this phone stays.',
  ]
    .filter(Boolean)
    .join(' ');

export default function RestorePreview({ backup, restore, onCancel }) {
  const { items, settings, bringsStock, isOtherAccount } = backup.outlook;
  const [takeSettings, setTakeSettings] = useState(settings.advised);
  const holds = `${counted(backup.records.items.length, 'item')} and ${counted(backup.photoNames.length, 'photo')}`;
  const verdict = (
    <Notice
      tone="good"
      title={`Backup of ${fullDate(backup.createdAt)}`}
      text={`${holds}, checked and whole.`}
    />
  );

  if (!bringsStock && !settings.differences) {
    return (
      <Screen footer={<Button title="Done" onPress={onCancel} />}>
        <Lead
          icon="checkmark-done"
          title="Nothing to restore"
          text="Everything in this backup is already on this phone."
        />
        {verdict}
      </Screen>
    );
  }

  const actions = (
    <Row>
      <Button variant="outline" grow title="Cancel" disabled={restore.busy} onPress={onCancel} />
      <Button
        grow
        title="Restore"
        disabled={!bringsStock && !takeSettings}
        onPress={() => restore.run(takeSettings)}
      />
    </Row>
  );
  return (
    <Screen footer={restore.progress ? <JobFooter job={restore} /> : actions}>
      {verdict}
      {isOtherAccount ? (
        <Notice tone="warning" text="Another account made this backup. Its stock will join yours." />
      ) : null}
      <RestoreTotals title="Items to restore" outlook={backup.outlook} />
      {settings.differences ? (
        <Card>
          <CheckRow
            text="Use the backup’s settings"
            note={settingsInWords(settings.differences)}
            checked={takeSettings}
            disabled={restore.busy}
            onChange={setTakeSettings}
          />
        </Card>
      ) : null}
      <Notice tone="muted" text={effectsInWords(items)} />
    </Screen>
  );
}
