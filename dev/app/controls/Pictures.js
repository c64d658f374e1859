// Chooses what the camera sees and what the photo library gives.
import { useState } from 'react';
import { pictureUrl } from '../browser/addresses';
import { camera, library } from '../browser/samplePictures';
import Switches from './Switches';

const TARGETS = [
  { label: 'The camera', source: camera, realThing: 'Your webcam' },
  { label: 'The library', source: library, realThing: 'Your files' },
];

export default function Pictures({ pictures, withVerdicts, onChange }) {
  const [target, setTarget] = useState(TARGETS[0]);
  const targets = TARGETS.map((each) => ({
    label: each.label,
    on: each === target,
    press: () => setTarget(each),
  }));
  const tile = (id) => ({
    'aria-pressed': target.source.chosen() === id,
    onClick: async () => {
      await target.source.show(id);
      onChange();
    },
  });

  return (
    <section>
      <h3>Sample pictures</h3>
      <Switches heading="Show in" switches={targets} />
      <div className="pictures">
        {pictures.map(({ id, label, verdict }) => (
          <button
            key={id}
            title={withVerdicts && verdict ? `${verdict} on eBay with a $3 tag` : label}
            {...tile(id)}
          >
            <img src={pictureUrl(id)} crossOrigin="anonymous" alt="" />
            {label}
          </button>
        ))}
        <button {...tile(null)}>{target.realThing}</button>
      </div>
    </section>
  );
}
