// The item's condition, picked from a sheet that says what each grade means.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { CONDITION_NAMES } from '@flipwren/common/goods';
import { Size, Spacing } from '../../constants/theme';
import { withConfirmed } from '../../utils/listingEdits';
import Column from '../Column';
import Icon from '../Icon';
import Menu from '../Menu';
import MenuRow from '../MenuRow';
import Row from '../Row';
import Sheet from '../Sheet';
import Txt from '../Txt';
import FieldBox from './FieldBox';

const MEANINGS = {
  newWithTags: 'Unused, with its tags or packaging',
  newWithoutTags: 'Unused, but the tags or box are gone',
  excellent: 'Used, with no wear to speak of',
  good: 'Light wear or a small flaw',
  fair: 'Clear wear, but still usable',
  poor: 'Damaged or not working',
};

export default function ConditionField({ editor: { item, edit }, style }) {
  const [picking, setPicking] = useState(false);
  const current = CONDITION_NAMES[item.condition];
  function pick(condition) {
    edit((latest) => withConfirmed({ ...latest, condition }, 'condition'));
    setPicking(false);
  }

  return (
    <>
      <FieldBox
        field="condition"
        item={item}
        style={style}
        label={`Condition: ${current ?? 'Choose'}`}
        onPress={() => setPicking(true)}
      >
        <Row gap="xs" style={styles.value}>
          <Column grow>
            <Txt variant={current?.includes(' ') ? 'small' : 'body'} tone={current ? 'text' : 'hint'}>
              {current ?? 'Choose'}
            </Txt>
          </Column>
          <Icon name="chevron-down" size="sm" tone="hint" />
        </Row>
      </FieldBox>
      {picking ? (
        <Sheet title="Condition" onClose={() => setPicking(false)}>
          <Menu>
            {Object.entries(CONDITION_NAMES).map(([id, name]) => (
              <MenuRow
                key={id}
                role="radio"
                aria-checked={id === item.condition}
                title={name}
                detail={MEANINGS[id]}
                endIcon={id === item.condition ? 'checkmark-circle' : null}
                onPress={() => pick(id)}
              />
            ))}
          </Menu>
        </Sheet>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  value: { minHeight: Size.target, paddingHorizontal: Spacing.snug },
});
