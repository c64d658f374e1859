// The latest 50 checks.
import { memo } from 'react';
import Card from '../components/Card';
import CheckSummary from '../components/check/CheckSummary';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import Loading from '../components/Loading';
import Row from '../components/Row';
import Screen from '../components/Screen';
import SwipeToDelete from '../components/SwipeToDelete';
import Txt from '../components/Txt';
import useAccount from '../hooks/useAccount';
import useAction from '../hooks/useAction';
import usePrompts from '../hooks/usePrompts';
import useRecords from '../hooks/useRecords';
import { counted } from '../services/formats';
import { nameOf, recentChecks } from '../utils/checks';

const RecentRow = memo(function RecentRow({ check }) {
  const { checks } = useAccount();
  const { confirm, toast } = usePrompts();
  const remove = useAction(() => checks.remove(check.id).then(() => toast('Check deleted')));
  // A long swipe is deliberate; a tap may be a slip of the thumb.
  const askToRemove = () =>
    confirm({
      title: 'Delete this check?',
      message: 'An item made from it stays in your haul.',
      action: 'Delete',
      danger: true,
    }).then((sure) => sure && remove.run());

  return (
    <SwipeToDelete onDelete={remove.run}>
      <Card snug>
        <Row gap="xxs">
          <CheckSummary check={check} />
          <IconButton
            icon="trash-outline"
            size="md"
            tone="hint"
            label={`Delete ${nameOf(check) ?? 'check'}`}
            onPress={askToRemove}
          />
        </Row>
      </Card>
    </SwipeToDelete>
  );
});

const renderRow = ({ item }) => <RecentRow check={item} />;

export default function RecentScreen({ navigation }) {
  const checks = useRecords('checks');
  if (!checks) return <Loading text="Loading checks" />;
  const recent = recentChecks(checks);

  return (
    <Screen list={{ data: recent, renderItem: renderRow }}>
      {recent.length > 0 ? (
        <Txt variant="small" tone="muted">
          {counted(recent.length, 'check')}, newest first. Swipe left to delete.
        </Txt>
      ) : (
        <EmptyState
          icon="time-outline"
          title="No checks yet"
          hint="Your latest 50 price checks are kept here."
          action={{ title: 'Check an item', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
