// A check's verdict and figures, or what it is waiting for.
import { useRef, useState } from 'react';
import EmptyState from '../components/EmptyState';
import Screen from '../components/Screen';
import Txt from '../components/Txt';
import ConfirmNotes from '../components/verdict/ConfirmNotes';
import CorrectionSheet from '../components/verdict/CorrectionSheet';
import Figures from '../components/verdict/Figures';
import StoryMaker from '../components/verdict/StoryMaker';
import VerdictActions from '../components/verdict/VerdictActions';
import VerdictHead from '../components/verdict/VerdictHead';
import WaitingCard from '../components/verdict/WaitingCard';
import useAccount from '../hooks/useAccount';
import useAction from '../hooks/useAction';
import useCheckStatus from '../hooks/useCheckStatus';
import useHeaderAction from '../hooks/useHeaderAction';
import useRecord from '../hooks/useRecord';

function Verdict({ check }) {
  const { shareSheet } = useAccount().services;
  const status = useCheckStatus(check);
  const { judgement } = status;
  const [correcting, setCorrecting] = useState(false);
  const correct = () => setCorrecting(true);
  const story = useRef(null);
  const share = useAction(async () =>
    shareSheet.shareImage(await story.current.draw(), 'flipwren-verdict.jpg'),
  );
  useHeaderAction({
    title: judgement && 'Share',
    icon: 'share-outline',
    iconOnly: true,
    disabled: share.busy,
    onPress: share.run,
  });

  return (
    <>
      {judgement ? <StoryMaker ref={story} check={check} status={status} /> : null}
      <Screen footer={<VerdictActions check={check} judgement={judgement} />}>
        <VerdictHead check={check} status={status} onCorrect={correct} />
        {check.status === 'done' ? null : (
          <WaitingCard check={check} running={status.running} onOwnPrice={correct} />
        )}
        {judgement ? (
          <>
            <Figures
              checkId={check.id}
              estimate={check.estimate}
              ownPrice={check.ownPrice}
              tagPrice={check.tagPrice}
              mostToPay={judgement.mostToPay}
            />
            <ConfirmNotes notes={check.estimate?.confirmNotes ?? []} />
            <Txt variant="caption" tone="muted">
              Estimates before shipping and sales tax, not guarantees. For a valuable item, check sold
              listings first.
            </Txt>
          </>
        ) : null}
      </Screen>
      {correcting ? (
        <CorrectionSheet check={check} best={judgement?.best} onClose={() => setCorrecting(false)} />
      ) : null}
    </>
  );
}

export default function VerdictScreen({ navigation, route }) {
  const check = useRecord('checks', route.params.checkId);
  if (check) return <Verdict check={check} />;
  return (
    <Screen>
      <EmptyState
        icon="pricetag-outline"
        title="This check is gone"
        hint="Only the latest 50 checks are kept."
        action={{ title: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
