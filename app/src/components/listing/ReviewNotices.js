// What a written listing asks of the seller: fields to confirm, and written text that was held back.
import { useState } from 'react';
import { counted } from '../../services/formats';
import { fieldsInWords } from '../../utils/readiness';
import { offersFor } from '../../utils/writtenListing';
import Notice from '../Notice';
import OffersSheet from './OffersSheet';

export default function ReviewNotices({ item, edit }) {
  const [comparing, setComparing] = useState(false);
  const kept = fieldsInWords(offersFor(item).map(([field]) => field));
  const doubts = item.needsConfirm.length;
  return (
    <>
      {kept ? (
        <Notice
          text={`Kept your own ${kept}.`}
          action={{ title: 'Compare', onPress: () => setComparing(true) }}
        />
      ) : null}
      {doubts > 0 ? (
        <Notice tone="warning" title={`${counted(doubts, 'thing')} to confirm before you post`} />
      ) : (
        <Notice tone="good" title="Nothing left to confirm" />
      )}
      {comparing ? <OffersSheet item={item} edit={edit} onClose={() => setComparing(false)} /> : null}
    </>
  );
}
