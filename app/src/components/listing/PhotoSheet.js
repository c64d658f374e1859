// One photo, large, with what can be done to it: say what it shows, replace it or remove it.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import { PHOTO_KINDS, withPhotoKind, withPhotoReplaced } from '../../utils/listingPhotos';
import Button from '../Button';
import ChipChoice from '../ChipChoice';
import Row from '../Row';
import Sheet from '../Sheet';
import Txt from '../Txt';
import PhotoSources from './PhotoSources';
import ZoomablePhoto from './ZoomablePhoto';

export default function PhotoSheet({ itemId, photo: { name, kind }, edit, onClose }) {
  const [step, setStep] = useState('view');
  return (
    <Sheet title={`${PHOTO_KINDS[kind]} photo`} onClose={onClose}>
      <ZoomablePhoto name={name} />
      {step === 'view' ? (
        <>
          <ChipChoice
            label="What it shows"
            options={PHOTO_KINDS}
            style={styles.kinds}
            value={kind}
            onChange={(next) => edit((item) => withPhotoKind(item, name, next))}
          />
          <Row spread>
            <Button variant="link" icon="camera-outline" title="Replace" onPress={() => setStep('replace')} />
            <Button
              variant="dangerLink"
              icon="trash-outline"
              title="Remove"
              onPress={() => setStep('remove')}
            />
          </Row>
        </>
      ) : null}
      {step === 'replace' ? (
        <PhotoSources itemId={itemId} place={{ replacing: name }} limit={1} onDone={onClose} />
      ) : null}
      {step === 'remove' ? (
        <>
          <Txt>Remove this photo? This can’t be undone.</Txt>
          <Row>
            <Button
              grow
              variant="danger"
              title="Remove photo"
              onPress={() => edit((item) => withPhotoReplaced(item, name, null))}
            />
            <Button grow variant="outline" title="Keep it" onPress={() => setStep('view')} />
          </Row>
        </>
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  kinds: { gap: Spacing.xs },
});
