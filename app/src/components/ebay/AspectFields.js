// The category's item specifics. Those that are optional and empty stay folded away.
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { aspectField } from '@flipwren/common/ebay/aspects';
import { Size } from '../../constants/theme';
import { counted } from '../../services/formats';
import Button from '../Button';
import TitledCard from '../item/TitledCard';
import Row from '../Row';
import AspectSheet from './AspectSheet';
import PickerField from './PickerField';

export default function AspectFields({ review }) {
  const [unfolded, setUnfolded] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const twoAbreast = width / fontScale >= Size.wideScreen;
  const { aspects } = review.rules;
  const answers = review.listing.aspects;
  if (aspects.length === 0) return null;
  const shown = aspects.filter(
    ({ name, required }) => unfolded || required || answers[name] || review.errorFor(aspectField(name)),
  );
  const folded = aspects.length - shown.length;

  return (
    <TitledCard title="Item specifics">
      <Row wrap top gap="snug">
        {shown.map((aspect) => {
          const field = aspectField(aspect.name);
          const value = answers[aspect.name]?.join(', ');
          return (
            <PickerField
              key={field}
              label={aspect.name}
              value={value}
              needed={aspect.required}
              error={review.errorFor(field, { isBlank: !value })}
              style={twoAbreast ? styles.half : styles.whole}
              sheet={(close) => (
                <AspectSheet
                  aspect={aspect}
                  answers={answers}
                  onChange={(values) => review.answer(field, values)}
                  onClose={close}
                />
              )}
            />
          );
        })}
      </Row>
      {folded > 0 ? (
        <Button
          variant="link"
          title={`Show ${counted(folded, 'optional specific')}`}
          onPress={() => setUnfolded(true)}
        />
      ) : null}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '40%' },
  whole: { flexBasis: '100%' },
});
