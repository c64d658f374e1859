// The Verdict's footer: sold listings and the haul once there is a verdict, and back to the camera until then.
import { useState } from 'react';
import { Linking } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import useRecord from '../../hooks/useRecord';
import { soldSearches } from '../../utils/checks';
import Button from '../Button';
import BoughtNotice from '../check/BoughtNotice';
import Menu from '../Menu';
import MenuRow from '../MenuRow';
import Notice from '../Notice';
import Row from '../Row';
import Sheet from '../Sheet';
import Txt from '../Txt';

export default function VerdictActions({ check, judgement }) {
  const navigation = useNavigation();
  const { hauls } = useAccount();
  const item = useRecord('items', check.itemId);
  const [searching, setSearching] = useState(false);
  const searches = soldSearches(check);
  const add = useAction(() => hauls.addCheck(check.id));
  const open = useAction((url) => Linking.openURL(url), { inline: true });
  const goTo = (screen) => () => navigation.popTo('Tabs', { screen });

  if (!judgement)
    return (
      <Button variant={check.failure ? 'outline' : 'primary'} title="Keep snapping" onPress={goTo('Check')} />
    );
  return (
    <>
      {item ? <BoughtNotice item={item} linked /> : null}
      <Row wrap>
        {searches.length > 0 ? (
          <Button grow variant="outline" title="Sold listings" onPress={() => setSearching(true)} />
        ) : null}
        {item ? (
          <Button key="next" grow title="Next item" onPress={goTo('Check')} />
        ) : (
          <Button grow title="Add to haul" onPress={add.run} />
        )}
      </Row>
      {searching ? (
        <Sheet title="See what really sold" onClose={() => setSearching(false)}>
          <Menu>
            {searches.map(({ name, url }) => (
              <MenuRow
                key={name}
                role="link"
                title={`Sold on ${name}`}
                endIcon="open-outline"
                onPress={() => open.run(url)}
              />
            ))}
          </Menu>
          <Notice error={open.error} />
          <Txt variant="small" tone="muted">
            eBay asks you to sign in before it shows sold prices.
          </Txt>
        </Sheet>
      ) : null}
    </>
  );
}
