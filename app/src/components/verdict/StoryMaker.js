// Draws the 1080×1920 story image. Its ref's `draw()` lays the card out off screen and gives the image's address.
import { useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import useAccount from '../../hooks/useAccount';
import { UserError } from '../../utils/errors';
import StoryCard, { STORY_HEIGHT, STORY_WIDTH } from './StoryCard';

export default function StoryMaker({ ref, check, status }) {
  const { photos, services } = useAccount();
  const card = useRef(null);
  const [photo, setPhoto] = useState(null);

  async function draw() {
    // view-shot measures in points on iOS and in pixels elsewhere.
    const unit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    try {
      const uri = await photos.uriOf(check.photo);
      await new Promise((onLoad, onError) => setPhoto({ source: { uri }, onLoad, onError }));
      await new Promise(requestAnimationFrame);
      return await captureRef(card, {
        result: services.shareSheet.imageForm,
        format: 'jpg',
        quality: 0.92,
        width: STORY_WIDTH / unit,
        height: STORY_HEIGHT / unit,
      });
    } catch (cause) {
      throw new UserError('The image couldn’t be made. Please try again.', { cause });
    } finally {
      setPhoto(null);
    }
  }
  useImperativeHandle(ref, () => ({ draw }));

  return photo ? (
    <View aria-hidden style={styles.offScreen}>
      <StoryCard ref={card} check={check} status={status} photo={photo} />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -2 * STORY_WIDTH },
});
