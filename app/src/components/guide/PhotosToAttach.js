// The photos for a post, and one button that saves them all to the camera roll, where other apps can pick them.
import { useState } from 'react';
import { Size } from '../../constants/theme';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import { counted } from '../../services/formats';
import Button from '../Button';
import Notice from '../Notice';
import Photo from '../Photo';
import Row from '../Row';

export default function PhotosToAttach({ photos, onSaved }) {
  const { photos: folder, services } = useAccount();
  const [outcome, setOutcome] = useState(null);
  const count = counted(photos.length, 'photo');
  const save = useAction(async () => {
    const saved = await services.cameraRoll.save(
      await Promise.all(photos.map(({ name }) => folder.uriOf(name))),
    );
    setOutcome(saved ? 'saved' : 'refused');
    if (saved) onSaved?.();
  });

  return (
    <>
      <Row wrap>
        {photos.map(({ name }) => (
          <Photo key={name} name={name} size={Size.mainButton} />
        ))}
      </Row>
      {outcome === 'refused' ? (
        <Notice
          tone="bad"
          text="Allow Flipwren to add photos, then try again."
          action={{ title: 'Settings', onPress: services.systemSettings.open }}
        />
      ) : null}
      {outcome === 'saved' ? (
        <Notice tone="good" text={`${count} saved to your camera roll.`} />
      ) : (
        <Button
          small
          variant="outline"
          icon="download-outline"
          title={`Save ${count} to camera roll`}
          busy={save.busy}
          onPress={save.run}
        />
      )}
    </>
  );
}
