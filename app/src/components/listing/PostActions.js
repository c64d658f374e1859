// The editor's footer: copy for a marketplace or publish to eBay, under the reason when neither can be done yet.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import useOnline from '../../hooks/useOnline';
import useUser from '../../hooks/useUser';
import { isPublishedByApp, openPostings } from '../../utils/postings';
import { whatItLacks, whyBlocked } from '../../utils/readiness';
import Button from '../Button';
import Row from '../Row';
import Txt from '../Txt';
import MarketSheet from './MarketSheet';

export default function PostActions({ item }) {
  const navigation = useNavigation();
  const { ebayAvailable } = useUser();
  const cutOff = !useOnline() && ebayAvailable;
  const [picking, setPicking] = useState(false);
  const blocked = whyBlocked(item);
  const lacks = whatItLacks(item);
  const note =
    blocked ||
    (cutOff && 'Offline: you can copy, but not publish.') ||
    (lacks && `It would sell better with ${lacks}.`);
  const isPublished = ebayAvailable && openPostings(item).some(isPublishedByApp);

  function openGuide(market) {
    setPicking(false);
    navigation.navigate('Guide', { itemId: item.id, market });
  }
  const publish = () =>
    ebayAvailable ? navigation.navigate('EbayPublish', { itemId: item.id }) : openGuide('ebay');

  return (
    <>
      {note ? (
        <Txt variant="small" tone="muted" center aria-live="polite">
          {note}
        </Txt>
      ) : null}
      <Row style={styles.buttons}>
        <Button
          grow
          variant="outline"
          title="Copy for…"
          disabled={Boolean(blocked)}
          onPress={() => setPicking(true)}
        />
        <Button
          grow
          title={isPublished ? 'Update on eBay' : 'Publish to eBay'}
          disabled={Boolean(blocked) || cutOff}
          onPress={publish}
        />
      </Row>
      {picking ? <MarketSheet item={item} onPick={openGuide} onClose={() => setPicking(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'stretch' },
});
