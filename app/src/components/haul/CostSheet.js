// Edits what an item cost, or takes it out of the haul.
import useAccount from '../../hooks/useAccount';
import { titleOf } from '../../utils/items';
import AmountSheet from '../AmountSheet';
import Button from '../Button';

export default function CostSheet({ item, onRemove, onClose }) {
  const { hauls } = useAccount();
  return (
    <AmountSheet
      title={titleOf(item)}
      label="What you paid"
      cents={item.cost}
      extra={<Button variant="dangerLink" title="Remove from haul" onPress={() => onRemove(item)} />}
      onSave={(cost) => hauls.setCost(item.id, cost)}
      onClose={onClose}
    />
  );
}
