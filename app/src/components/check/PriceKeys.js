// The price pad's twelve keys. `onEdit` takes a function from the amount typed so far to the next.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Colors, Radius } from '../../constants/theme';
import { afterKey } from '../../utils/pricePad';
import Column from '../Column';
import Icon from '../Icon';
import Row from '../Row';
import Tappable from '../Tappable';
import Txt from '../Txt';

const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'delete'],
];
const NAMES = { '.': 'Decimal point', delete: 'Delete last digit' };

function PriceKeys({ height, onEdit }) {
  return (
    <Column>
      {ROWS.map((keys) => (
        <Row key={keys[0]}>
          {keys.map((key) => (
            <Tappable
              key={key}
              label={NAMES[key]}
              onPress={() => onEdit((typed) => afterKey(typed, key))}
              style={[styles.key, { height }]}
            >
              {key === 'delete' ? (
                <Icon name="backspace-outline" size="lg" />
              ) : (
                <Txt variant="title" maxFontSizeMultiplier={1.4}>
                  {key}
                </Txt>
              )}
            </Tappable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

export default memo(PriceKeys);

const styles = StyleSheet.create({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.md,
    backgroundColor: Colors.well,
  },
});
