// The paywall. `reason` says which limit led here.
import { useState } from 'react';
import { useStore } from 'zustand';
import PlanCard from '../components/account/PlanCard';
import ProCard from '../components/account/ProCard';
import Button from '../components/Button';
import Column from '../components/Column';
import Loading from '../components/Loading';
import Notice from '../components/Notice';
import Screen from '../components/Screen';
import Txt from '../components/Txt';
import { chargeTerms, FAIR_USE, NOTHING_TO_RESTORE, purchaseTitle, standingOf } from '../content/plans';
import useAccount from '../hooks/useAccount';
import useAction from '../hooks/useAction';
import useHeaderAction from '../hooks/useHeaderAction';
import usePrompts from '../hooks/usePrompts';
import useRemote from '../hooks/useRemote';
import useUser from '../hooks/useUser';
import { UserError } from '../utils/errors';

const HEADLINES = {
  checks: 'You’ve used your free checks',
  listings: 'You’ve used your free listing',
  scan: 'Scan mode comes with Pro',
};

export default function PaywallScreen({ navigation, route }) {
  const { subscription } = useAccount();
  const { toast } = usePrompts();
  const user = useUser();
  const { status } = useStore(subscription.store);
  const { data: plans, error, reload } = useRemote(subscription.getPlans);
  const [period, setPeriod] = useState('year');
  const plan = plans?.find((each) => each.period === period) ?? plans?.[0];
  useHeaderAction({ title: 'Close', icon: 'close', iconOnly: true, onPress: navigation.goBack });

  const getPro = useAction(
    async (restoring) => {
      const isPro = await (restoring ? subscription.restore() : subscription.purchase(plan.id));
      if (!isPro && restoring) throw new UserError(NOTHING_TO_RESTORE);
      if (!isPro) return;
      toast('You have Pro');
      if (navigation.isFocused()) navigation.goBack();
    },
    { inline: true },
  );

  const footer = plan && !user.isPro && (
    <>
      <Notice error={getPro.error} />
      <Txt variant="caption" tone="muted" center>
        {chargeTerms(plan, new Date())}
      </Txt>
      <Button title={purchaseTitle(plan)} busy={getPro.busy} onPress={() => getPro.run(false)} />
    </>
  );

  function offer() {
    if (user.isPro) {
      return (
        <Notice
          tone="good"
          title={standingOf(user, status)}
          text="Change or cancel a plan under Subscriptions in your phone’s store settings."
        />
      );
    }
    if (error) return <Notice error={error} action={{ title: 'Retry', onPress: reload }} />;
    if (!plans) return <Loading text="Loading plans" />;
    if (!plan)
      return (
        <Notice text="Plans can’t be bought in this build. Whoever runs your Flipwren server can grant you Pro." />
      );
    return (
      <>
        <Column role="radiogroup" aria-label="Plan">
          {plans.map((each) => (
            <PlanCard
              key={each.id}
              plan={each}
              selected={each === plan}
              onPress={() => setPeriod(each.period)}
            />
          ))}
        </Column>
        <Button variant="link" title="Restore purchases" onPress={() => getPro.run(true)} />
      </>
    );
  }

  return (
    <Screen footer={footer}>
      <ProCard
        headline={
          user.isPro ? 'You’re on Pro' : (HEADLINES[route.params?.reason] ?? 'Source faster with Pro')
        }
      />
      {offer()}
      <Txt variant="small" tone="muted" center>
        {FAIR_USE}
      </Txt>
    </Screen>
  );
}
