// Shows what was written for the fields that the seller had filled in, and replaces only those they tick.
import { useState } from 'react';
import { CONDITION_NAMES } from '@flipwren/common/goods';
import { FIELD_LABELS } from '../../utils/readiness';
import { offersFor, withOffersTaken } from '../../utils/writtenListing';
import Button from '../Button';
import Card from '../Card';
import CheckRow from '../CheckRow';
import Sheet from '../Sheet';
import Txt from '../Txt';

const shown = (field, value) =>
  (field === 'condition' ? CONDITION_NAMES[value] : [value].flat().join(', ')) || 'None';

export default function OffersSheet({ item, edit, onClose }) {
  const [ticked, setTicked] = useState([]);
  function finish() {
    edit((latest) => withOffersTaken(latest, ticked));
    onClose();
  }

  return (
    <Sheet
      title="Replace your edits?"
      footer={
        <Button
          title={ticked.length > 0 ? `Replace ${ticked.length}` : 'Keep all of mine'}
          onPress={finish}
        />
      }
      onClose={onClose}
    >
      {offersFor(item).map(([field, value]) => (
        <Card key={field} snug>
          <CheckRow
            text={`Use the written ${FIELD_LABELS[field].toLowerCase()}`}
            checked={ticked.includes(field)}
            onChange={(on) => setTicked(on ? [...ticked, field] : ticked.filter((other) => other !== field))}
          />
          <Txt variant="small">
            <Txt variant="label">Written: </Txt>
            {shown(field, value)}
          </Txt>
          <Txt variant="small" tone="muted" numberOfLines={4}>
            <Txt variant="label" tone="muted">
              Yours:{' '}
            </Txt>
            {shown(field, item[field])}
          </Txt>
        </Card>
      ))}
    </Sheet>
  );
}
