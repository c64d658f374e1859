// Why a segment of the inventory shows no rows, and the way on from there.
import { STATES } from '../../content/itemStates';
import { counted } from '../../services/formats';
import EmptyState from '../EmptyState';

const WHEN_EMPTY = {
  draft: {
    icon: 'create-outline',
    title: 'No drafts',
    hint: 'Items wait here until you list them. Add one, or put one in your haul.',
  },
  live: {
    icon: 'pricetags-outline',
    title: 'Nothing is listed',
    hint: 'Open a draft, then publish it to eBay or copy it to another marketplace.',
  },
  sold: {
    icon: 'cash-outline',
    title: 'No sales yet',
    hint: 'When something sells, open it and tap Mark sold to see your profit.',
  },
};

export default function NothingHere({ view: { state, found, firstWithItems, narrowed, choose, showOnly } }) {
  if (!narrowed) return <EmptyState {...WHEN_EMPTY[state]} />;
  if (!firstWithItems) {
    return (
      <EmptyState
        icon="search-outline"
        title="Nothing matches"
        hint="Try fewer words, or search by brand, stock code or bin."
        action={{ title: 'Show everything', onPress: showOnly }}
      />
    );
  }
  const elsewhere = STATES[firstWithItems].name;
  return (
    <EmptyState
      icon="search-outline"
      title={`No match in ${STATES[state].name}`}
      hint={`${elsewhere} has ${counted(found[firstWithItems].length, 'match', 'matches')}.`}
      action={{ title: `Look in ${elsewhere}`, onPress: () => choose({ state: firstWithItems }) }}
    />
  );
}
