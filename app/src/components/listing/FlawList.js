// Each flaw with its name, place and photo, then any flaw photo that still needs words.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Size, Spacing } from '../../constants/theme';
import { undescribedPhotos } from '../../utils/listingEdits';
import Button from '../Button';
import Column from '../Column';
import Divided from '../Divided';
import Icon from '../Icon';
import Photo from '../Photo';
import Tappable from '../Tappable';
import Txt from '../Txt';
import Doubt from './Doubt';
import FieldBox from './FieldBox';
import FlawSheet from './FlawSheet';

function FlawRow({ name, location, photo, onPress }) {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {photo ? <Photo name={photo} size={Size.target} /> : null}
      <Column gap="xxs" grow>
        <Txt bold>{name || 'What is this flaw?'}</Txt>
        <Txt variant="small" tone="muted">
          {location || 'Tap to say what and where it is'}
        </Txt>
      </Column>
      <Icon name="chevron-forward" tone="hint" />
    </Tappable>
  );
}

export default function FlawList({ editor }) {
  const { item, edit } = editor;
  const [open, setOpen] = useState(null);
  return (
    <>
      <FieldBox field="flaws" item={item}>
        <Divided>
          {item.flaws.map((flaw, at) => (
            <FlawRow key={at} {...flaw} onPress={() => setOpen({ flaw })} />
          ))}
          {undescribedPhotos(item).map(({ name: photo }) => (
            <FlawRow key={photo} photo={photo} onPress={() => setOpen({ photo })} />
          ))}
          <Button
            small
            variant="link"
            icon="add"
            title="Add flaw"
            style={styles.add}
            onPress={() => setOpen({})}
          />
        </Divided>
      </FieldBox>
      <Doubt field="flaws" editor={editor} />
      {open ? <FlawSheet {...open} edit={edit} onClose={() => setOpen(null)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.snug,
    paddingHorizontal: Spacing.snug,
    paddingVertical: Spacing.sm,
  },
  add: { justifyContent: 'flex-start' },
});
