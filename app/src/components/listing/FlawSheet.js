// Names one flaw and says where it is. `flaw` is the one being changed; a new one may start from its `photo`.
import { Size } from '../../constants/theme';
import useForm from '../../hooks/useForm';
import { withFlaw } from '../../utils/listingEdits';
import { oneLine } from '../../utils/wording';
import Button from '../Button';
import Field from '../Field';
import FormSheet from '../FormSheet';
import Photo from '../Photo';

export default function FlawSheet({ flaw, photo = flaw?.photo ?? null, edit, onClose }) {
  function replaceWith(next) {
    edit((item) => withFlaw(item, flaw, next));
    onClose();
  }
  const form = useForm({
    initial: { name: flaw?.name ?? '', location: flaw?.location ?? '' },
    problemsOf: ({ name, location }) => ({
      name: oneLine(name) ? null : 'Say what the flaw is.',
      location: oneLine(location) ? null : 'Say where it is on the item.',
    }),
    onSubmit: ({ name, location }) =>
      replaceWith({ name: oneLine(name), location: oneLine(location), photo }),
  });

  return (
    <FormSheet
      title={flaw ? 'Edit flaw' : 'Add flaw'}
      form={form}
      extra={flaw && <Button variant="dangerLink" title="Remove flaw" onPress={() => replaceWith(null)} />}
      onClose={onClose}
    >
      {photo ? <Photo name={photo} size={Size.photo} label="The flaw" /> : null}
      <Field label="What it is" placeholder="Small stain" autoFocus={!flaw} {...form.field('name')} />
      <Field label="Where it is" placeholder="Left cuff" {...form.field('location')} />
    </FormSheet>
  );
}
