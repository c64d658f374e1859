// The checklist of the other marketplaces that a sold item was on.
import { useStore } from 'zustand';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import { awaitsTakeDown, takeDownChecklist } from '../../utils/postings';
import Button from '../Button';
import Divided from '../Divided';
import TitledCard from '../item/TitledCard';
import Txt from '../Txt';
import TakeDownRow from './TakeDownRow';

export default function TakeDownCard({ item }) {
  const { sales } = useAccount();
  const remindersOff = useStore(sales.store, (state) => state.remindersOff);
  const turnOn = useAction(sales.turnOnReminders);
  const postings = takeDownChecklist(item);
  const waiting = awaitsTakeDown(item);
  if (postings.length === 0) return null;

  const why = `So that it can’t sell twice.${remindersOff ? '' : ' We remind you daily.'}`;
  return (
    <TitledCard title={waiting ? 'Take it down' : 'All taken down'}>
      <Txt variant="small" tone="muted" aria-live="polite">
        {waiting ? why : 'It can’t sell twice, so the reminders have stopped.'}
      </Txt>
      <Divided>
        {postings.map((posting) => (
          <TakeDownRow key={posting.market} item={item} posting={posting} />
        ))}
      </Divided>
      {waiting && remindersOff ? (
        <>
          <Txt variant="small" tone="muted">
            Notifications are off, so only the banner in Inventory reminds you.
          </Txt>
          <Button
            small
            variant="outline"
            icon="notifications-outline"
            title="Turn on reminders"
            onPress={turnOn.run}
          />
        </>
      ) : null}
    </TitledCard>
  );
}
