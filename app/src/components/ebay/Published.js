// What eBay answered to a publish or an update: the listing's ID and its link.
import { Linking } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import useAction from '../../hooks/useAction';
import { dollars } from '../../services/formats';
import { typedValues } from '../../utils/ebayForm';
import { coverOf } from '../../utils/items';
import Button from '../Button';
import Card from '../Card';
import Column from '../Column';
import Notice from '../Notice';
import Photo from '../Photo';
import Row from '../Row';
import Screen from '../Screen';
import Txt from '../Txt';

export default function Published({ item, listingId, url, warnings, revised }) {
  const navigation = useNavigation();
  const view = useAction(() => Linking.openURL(url));
  return (
    <Screen footer={<Button title="Done" onPress={navigation.goBack} />}>
      <Notice
        tone="good"
        title={revised ? 'Updated on eBay' : 'It’s live on eBay'}
        text="If it sells, Flipwren marks it sold when you next open the app."
      />
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" title="A note from eBay" text={warning} />
      ))}
      <Card>
        <Row gap="snug">
          <Photo name={coverOf(item)} />
          <Column gap="xxs" grow>
            <Txt bold>{typedValues(item).title}</Txt>
            <Txt tone="muted">{dollars(item.askingPrice)}</Txt>
          </Column>
        </Row>
        <Row spread wrap>
          <Txt tone="muted">Listing ID</Txt>
          <Txt bold selectable>
            {listingId}
          </Txt>
        </Row>
        <Button
          small
          variant="outline"
          role="link"
          icon="open-outline"
          title="View on eBay"
          onPress={view.run}
        />
      </Card>
      <Txt variant="small" tone="muted">
        To change or end it, come back here from the listing. eBay’s own site can’t edit it.
      </Txt>
    </Screen>
  );
}
