import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { FOR_CHECK, pickPictures, shrinkPicture } from '../services/pictures';
import { messageFor } from '../utils/errors';
import useAccount from './useAccount';
import useAction from './useAction';
import usePrompts from './usePrompts';

/**
 * One photo on its way to becoming a check. The price pad opens at the shutter, and the photo is taken and
 * shrunk while the user types. `shot` is null when there is none, and gains its `previewUri` when that is ready.
 */
export default function useShot({ capture, inScan }) {
  const navigation = useNavigation();
  const { checks } = useAccount();
  const { tell } = usePrompts();
  const [shot, setShot] = useState(null);

  function begin(picture) {
    const photoUri = picture.then((taken) => shrinkPicture(taken, FOR_CHECK));
    const begun = checks.begin(photoUri, { inScan });
    const replaceWith = (next) => setShot((current) => (current === begun ? next : current));
    setShot(begun);
    photoUri.then(
      (previewUri) => replaceWith({ ...begun, previewUri }),
      (error) => {
        begun.abandon();
        replaceWith(null);
        tell({ title: 'No photo', message: messageFor(error) });
      },
    );
  }

  const take = useAction(async (fromLibrary) => {
    if (!(await checks.isAllowed())) return navigation.navigate('Paywall', { reason: 'checks' });
    if (!fromLibrary) return begin(capture());
    const [picked] = await pickPictures();
    return picked && begin(Promise.resolve(picked));
  });

  async function submit(tag) {
    const check = await shot.save(tag);
    setShot(null);
    if (!inScan) navigation.navigate('Verdict', { checkId: check.id });
  }

  function retake() {
    shot.abandon();
    setShot(null);
  }

  return { shot, snap: () => take.run(false), pick: () => take.run(true), submit, retake };
}
