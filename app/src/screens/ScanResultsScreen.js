// The scan's checks with their verdicts, and one tap to put every Buy in the haul.
import { memo } from 'react';
import Button from '../components/Button';
import Card from '../components/Card';
import BoughtNotice from '../components/check/BoughtNotice';
import CheckSummary from '../components/check/CheckSummary';
import CheckRow from '../components/CheckRow';
import EmptyState from '../components/EmptyState';
import Loading from '../components/Loading';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import Txt from '../components/Txt';
import useAccount from '../hooks/useAccount';
import useAction from '../hooks/useAction';
import useHeaderAction from '../hooks/useHeaderAction';
import usePrompts from '../hooks/usePrompts';
import useRecord from '../hooks/useRecord';
import useRecords from '../hooks/useRecords';
import useSettings from '../hooks/useSettings';
import { counted, dollars } from '../services/formats';
import { isBuy, scanChecks, scanTally } from '../utils/checks';

const ScanRow = memo(function ScanRow({ check }) {
  const { checks } = useAccount();
  const settings = useSettings();
  const item = useRecord('items', check.itemId);
  const keep = useAction((kept) => checks.update(check.id, { leftOut: !kept }));
  return (
    <Card snug>
      <CheckSummary check={check} />
      {item ? <BoughtNotice item={item} /> : null}
      {!item && isBuy(check, settings) ? (
        <CheckRow
          label="Buying it"
          text={check.leftOut ? 'Back on the rack' : 'Buying it'}
          checked={!check.leftOut}
          onChange={keep.run}
        />
      ) : null}
    </Card>
  );
});

const renderRow = ({ item }) => <ScanRow check={item} />;

export default function ScanResultsScreen({ navigation }) {
  const { checks, hauls } = useAccount();
  const { confirm, toast } = usePrompts();
  const settings = useSettings();
  const allChecks = useRecords('checks');
  const items = useRecords('items');
  const scan = scanChecks(allChecks ?? []);
  const { buys, cost, profit, waiting, failed } = scanTally(scan, settings, checks.isLinked);

  const retry = useAction(() => checks.retry(failed.map((check) => check.id)));
  const addBuys = useAction(async () => {
    toast(`${counted(await hauls.addScanBuys(), 'item')} added to your haul`);
    if (waiting + failed.length > 0) return;
    await checks.endScan();
    navigation.popTo('Tabs', { screen: 'Haul' });
  });
  const finish = useAction(async () => {
    const message = [
      buys.length > 0 && `${counted(buys.length, 'Buy has', 'Buys have')} not been added to your haul.`,
      failed.length > 0 &&
        `${counted(failed.length, 'check has', 'checks have')} no verdict, and only the latest 50 are kept.`,
    ]
      .filter(Boolean)
      .join(' ');
    if (message && !(await confirm({ title: 'End this scan?', message, action: 'End anyway' }))) return;
    await checks.endScan();
    navigation.goBack();
  });
  useHeaderAction({ title: scan.length > waiting ? 'End scan' : null, onPress: finish.run });

  if (!items) return <Loading text="Loading your scan" />;
  if (scan.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="scan-outline"
          title="Nothing scanned"
          hint="Snap items in scan mode and their verdicts gather here."
          action={{ title: 'Back to the camera', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <Txt variant="small" tone="muted" center>
        {buys.length > 0
          ? `${counted(buys.length, 'Buy')}: pay ${dollars(cost)}, expect ${dollars(profit)} profit`
          : 'No Buys to add'}
      </Txt>
      <Button title="Add all Buys" disabled={buys.length === 0} busy={addBuys.busy} onPress={addBuys.run} />
    </>
  );
  return (
    <Screen list={{ data: scan, renderItem: renderRow }} footer={footer}>
      <Txt variant="small" tone="muted">
        {counted(scan.length, 'item')} scanned{waiting > 0 ? `, ${waiting} still waiting` : ''}
      </Txt>
      {failed.length > 0 ? (
        <Notice
          tone="bad"
          text={`${counted(failed.length, 'check')} failed.`}
          action={{ title: 'Retry', onPress: retry.run }}
        />
      ) : null}
    </Screen>
  );
}
