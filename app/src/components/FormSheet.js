// A Sheet around a useForm form: its fields, any failure, and the button that saves. `extra` goes below that.
import Button from './Button';
import Notice from './Notice';
import Sheet from './Sheet';

export default function FormSheet({ title, form, saveTitle = 'Save', extra, onClose, children }) {
  const footer = (
    <>
      <Notice error={form.failure} />
      <Button title={saveTitle} busy={form.busy} onPress={form.submit} />
      {extra}
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {children}
    </Sheet>
  );
}
