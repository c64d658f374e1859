// Adds photos to one slot, with a tip on how to take them. The last slot takes other views and more flaws.
import { useState } from 'react';
import { roomFor } from '../../utils/listingPhotos';
import ChipChoice from '../ChipChoice';
import Sheet from '../Sheet';
import Txt from '../Txt';
import PhotoSources from './PhotoSources';

const TIPS = {
  front: 'The whole item, on a plain background in daylight. This is the cover photo.',
  tag: 'Flat, close and in focus, with the brand and size both showing. They are read only from this photo.',
  flaw: 'One close-up for each stain, hole or scuff, with enough around it to show where it is.',
  other: 'The back, the lining, the soles or a tape measure: whatever a buyer would ask to see.',
};

export default function AddPhotoSheet({ item, slot, onClose }) {
  const [kind, setKind] = useState(slot);
  return (
    <Sheet title={slot === 'other' ? 'Add photo' : `Add ${slot} photo`} onClose={onClose}>
      {slot === 'other' ? (
        <ChipChoice
          label="What it shows"
          options={{ other: 'Another view', flaw: 'A flaw' }}
          value={kind}
          onChange={setKind}
        />
      ) : null}
      <Txt tone="muted">{TIPS[kind]}</Txt>
      <PhotoSources itemId={item.id} place={{ kind }} limit={roomFor(item, kind)} onDone={onClose} />
    </Sheet>
  );
}
