// Camera and library buttons that put up to `limit` pictures in a listing, at `place` ({ kind } or { replacing }).
import { useState } from 'react';
import { MAX_PHOTOS } from '@flipwren/common/limits';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import { counted } from '../../services/formats';
import { FOR_LISTING, pickPictures, shrinkPicture, snapPictures } from '../../services/pictures';
import { messageFor, UserError } from '../../utils/errors';
import Button from '../Button';
import Notice from '../Notice';
import ProgressBar from '../ProgressBar';

export default function PhotoSources({ itemId, place, limit, onDone }) {
  const { listings } = useAccount();
  const [progress, setProgress] = useState(null);

  // One at a time, since a full-size picture takes a lot of memory. One that fails doesn't stop the rest.
  async function keepAll(pictures) {
    const reasons = pictures.slice(limit).map(() => `A listing holds ${MAX_PHOTOS} photos.`);
    for (const [at, picture] of pictures.slice(0, limit).entries()) {
      setProgress({
        text: `Adding ${counted(pictures.length, 'photo')}…`,
        share: (at + 1) / pictures.length,
      });
      await shrinkPicture(picture, FOR_LISTING)
        .then((uri) => listings.addPhoto(itemId, uri, place))
        .catch((error) => reasons.push(messageFor(error)));
    }
    setProgress(null);
    const tally =
      pictures.length > 1 ? `Added ${pictures.length - reasons.length} of ${pictures.length}. ` : '';
    if (reasons.length > 0) throw new UserError(tally + [...new Set(reasons)].join(' '));
    if (pictures.length > 0) onDone();
  }
  const add = useAction((source) => source(limit).then(keepAll), { inline: true });
  const disabled = Boolean(progress) || limit === 0;

  return (
    <>
      <Notice error={add.error} />
      {progress ? <ProgressBar {...progress} /> : null}
      <Button
        icon="camera-outline"
        title="Take photo"
        disabled={disabled}
        onPress={() => add.run(snapPictures)}
      />
      <Button
        variant="outline"
        icon="images-outline"
        title="Choose from library"
        disabled={disabled}
        onPress={() => add.run(pickPictures)}
      />
    </>
  );
}
