// A backup that has passed its checks, and what restoring it would change.
import { useState } from 'react';
import { counted, dollars, fullDate, numeral } from '../../services/formats';
import { marketNames } from '../../utils/postings';
import Button from '../Button';
import Card from '../Card';
import CheckRow from '../CheckRow';
import Notice from '../Notice';
import Row from '../Row';
import Screen from '../Screen';
import TotalsCard from '../TotalsCard';
import Txt from '../Txt';
import JobFooter from './JobFooter';

const namesOf = (markets) => marketNames(markets.map((market) => ({ market })));
const taken = ({ added, updated }) => added + updated;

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
    'Nothing is deleted.',
  ]
    .filter(Boolean)
    .join(' ');

export default function RestorePreview({ backup, restore, onCancel }) {
  const { items, checks, hauls, photos, settings, isOtherAccount } = backup.outlook;
  const [takeSettings, setTakeSettings] = useState(settings.advised);
  const bringsRecords = taken(items) + taken(checks) + taken(hauls) + photos > 0;
  const holds = `${counted(backup.records.items.length, 'item')} and ${counted(backup.photoNames.length, 'photo')}`;

  const actions = (
    <Row>
      <Button variant="outline" grow title="Cancel" onPress={onCancel} />
      <Button
        grow
        title="Restore"
        disabled={!bringsRecords && !(takeSettings && settings.differences)}
        onPress={() => restore.run(takeSettings)}
      />
    </Row>
  );

  return (
    <Screen footer={restore.progress ? <JobFooter job={restore} /> : actions}>
      <Notice
        tone="good"
        title={`Backup of ${fullDate(backup.createdAt)}`}
        text={`${holds}, checked and whole.`}
      />
      {isOtherAccount ? (
        <Notice tone="warning" text="Another account made this backup. Its stock will join yours." />
      ) : null}
      {bringsRecords ? (
        <TotalsCard
          label="Restore totals"
          main={['Items to restore', numeral(taken(items))]}
          figures={[
            ['Photos', numeral(photos)],
            ['Checks', numeral(taken(checks))],
            ['Hauls', numeral(taken(hauls))],
          ]}
        />
      ) : (
        <Notice text="This phone already has every item and photo in this backup." />
      )}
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
      <Txt variant="small" tone="muted" center>
        {effectsInWords(items)}
      </Txt>
    </Screen>
  );
}
