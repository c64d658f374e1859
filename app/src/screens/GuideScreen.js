// Step by step through one marketplace's listing form, with the item's text ready to copy.
import { useLayoutEffect } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import { marketById } from '@flipwren/common/markets';
import Column from '../components/Column';
import EmptyState from '../components/EmptyState';
import GuideActions from '../components/guide/GuideActions';
import GuideStep from '../components/guide/GuideStep';
import Icon from '../components/Icon';
import WithItem from '../components/item/WithItem';
import Notice from '../components/Notice';
import Profit from '../components/Profit';
import Row from '../components/Row';
import Screen from '../components/Screen';
import Txt from '../components/Txt';
import { guideFor } from '../content/guides';
import useSettings from '../hooks/useSettings';
import { profitAt, refusalFor } from '../utils/askingProfit';
import { guideSteps } from '../utils/guideSteps';
import { whyBlocked } from '../utils/readiness';

function PrivateProfit({ item, market, price }) {
  return (
    <Row gap="xs">
      <Icon name="lock-closed-outline" size="sm" tone="muted" />
      <Column grow>
        <Txt variant="small" tone="muted">
          After fees and your cost
        </Txt>
      </Column>
      <Profit signed variant="small" cents={profitAt(item, market, price, useSettings())} />
    </Row>
  );
}

function Guide({ item }) {
  const navigation = useNavigation();
  const { market } = useRoute().params;
  const { name, caution } = marketById(market);
  const guide = guideFor(market);
  const editListing = () => navigation.popTo('Listing', { itemId: item.id });
  useLayoutEffect(() => navigation.setOptions({ title: `Post on ${name}` }), [navigation, name]);

  if (whyBlocked(item)) {
    return (
      <Screen>
        <EmptyState
          icon="create-outline"
          title={item.soldAt ? 'Already sold' : 'Not ready to post'}
          hint={whyBlocked(item)}
          action={{ title: 'Open the listing', onPress: editListing }}
        />
      </Screen>
    );
  }

  return (
    <Screen footer={<GuideActions item={item} guide={guide} />}>
      {refusalFor(item, market) ? (
        <Notice tone="warning" title={`${name} doesn’t take this item`} text={guide.scope} />
      ) : null}
      {item.estimate ? null : <Notice text={guide.scope} />}
      <Notice tone={caution && 'warning'} text={caution ?? guide.caution} />
      <Txt variant="small" tone="muted">
        These steps follow {name}’s own form. Copy each one here and paste it there.
      </Txt>
      <Column role="list">
        {guideSteps(guide, item).map((step, at) => (
          <GuideStep key={step.label} number={at + 1} step={step} onEdit={editListing}>
            {step.price === undefined ? null : (
              <PrivateProfit item={item} market={market} price={step.price} />
            )}
          </GuideStep>
        ))}
      </Column>
    </Screen>
  );
}

export default function GuideScreen({ route }) {
  return <WithItem itemId={route.params.itemId} Content={Guide} />;
}
