// Why a check has no answer yet, and the way to a verdict without one.
import { ActivityIndicator } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Colors } from '../../constants/theme';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import useOnline from '../../hooks/useOnline';
import Button from '../Button';
import Card from '../Card';
import Column from '../Column';
import Notice from '../Notice';
import Row from '../Row';
import Txt from '../Txt';

function whyQueued(online, holdUp) {
  if (!online) return 'You’re offline. This check is saved, and runs when you reconnect.';
  if (holdUp?.code === 'NOT_SAVED') return holdUp.message;
  return holdUp
    ? 'Flipwren can’t be reached just now. This check is saved, and keeps trying.'
    : 'This check is next in line.';
}

export default function WaitingCard({ check, running, onOwnPrice }) {
  const navigation = useNavigation();
  const { checks, queue } = useAccount();
  const online = useOnline();
  const holdUp = useStore(queue.store, (state) => state.holdUp);
  const retry = useAction(() => checks.retry([check.id]));
  const seePro = { title: 'See Pro', onPress: () => navigation.navigate('Paywall', { reason: 'checks' }) };

  return (
    <Column gap="snug">
      {check.failure ? (
        <>
          <Notice
            tone="bad"
            text={check.failure.message}
            action={check.failure.code === 'FREE_LIMIT' && seePro}
          />
          <Button small icon="refresh" title="Retry" onPress={retry.run} />
        </>
      ) : null}
      {!check.failure && running ? (
        <Card>
          <Row gap="snug">
            <ActivityIndicator aria-hidden color={Colors.accent} />
            <Column grow>
              <Txt>Working out what this sells for…</Txt>
            </Column>
          </Row>
        </Card>
      ) : null}
      {!check.failure && !running ? (
        <Notice tone="warning" icon="time-outline" text={whyQueued(online, holdUp)} />
      ) : null}
      {check.ownPrice ? null : (
        <>
          <Txt variant="small" tone="muted">
            Know what it sells for? Get the fee, profit and verdict right now.
          </Txt>
          <Button small variant="outline" title="Enter my own price" onPress={onOwnPrice} />
        </>
      )}
    </Column>
  );
}
