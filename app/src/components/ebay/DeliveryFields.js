// The listing's shipping and returns, and its package when the postage is calculated.
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { policyOptions, returnsText, shippingText } from '../../content/ebayWords';
import Button from '../Button';
import Field from '../Field';
import TitledCard from '../item/TitledCard';
import Notice from '../Notice';
import Row from '../Row';
import ChoiceField from './ChoiceField';
import Problem from './Problem';

const PARCEL_ROWS = [
  { pounds: 'Weight, lb', ounces: 'and oz' },
  { length: 'Length, in', width: 'Width, in', height: 'Height, in' },
];

export default function DeliveryFields({ review, setup, parcel }) {
  const navigation = useNavigation();
  const { listing } = review;
  const openSettings = () => navigation.navigate('EbaySettings');
  const somethingElse = (close) => (
    <Button
      variant="link"
      title="Set up another"
      onPress={() => {
        close();
        openSettings();
      }}
    />
  );
  const parcelRow = (labels, index) => (
    <Row key={index} top>
      {Object.entries(labels).map(([name, label]) => (
        <Field
          key={name}
          label={label}
          inputMode="decimal"
          maxLength={6}
          value={parcel[name]}
          onChangeText={(text) => review.answer('parcel', { ...parcel, [name]: text })}
          style={styles.share}
        />
      ))}
    </Row>
  );

  return (
    <TitledCard title={`Ships from ${setup.postalCode}`}>
      <Notice
        tone="bad"
        text={review.errorFor('postalCode')}
        action={{ title: 'Change', onPress: openSettings }}
      />
      <ChoiceField
        review={review}
        field="shipping"
        label="Shipping"
        options={policyOptions(setup.shippingPolicies, shippingText)}
        value={listing.shippingPolicyId}
        extra={somethingElse}
      />
      {listing.parcel ? PARCEL_ROWS.map(parcelRow) : null}
      <Problem text={review.errorFor('parcel', { isBlank: true })} />
      <ChoiceField
        review={review}
        field="returns"
        label="Returns"
        options={policyOptions(setup.returnPolicies, returnsText)}
        value={listing.returnPolicyId}
        extra={somethingElse}
      />
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  share: { flex: 1 },
});
