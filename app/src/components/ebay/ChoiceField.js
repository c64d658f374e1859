// One of the publish form's answers, chosen from a short list. `extra(close)` goes below the list.
import Sheet from '../Sheet';
import OptionList from './OptionList';
import PickerField from './PickerField';

export default function ChoiceField({ review, field, label, options, value, extra }) {
  const text = options.find((option) => option.value === value)?.text;
  const sheet = (close) => (
    <Sheet title={label} onClose={close}>
      <OptionList
        label={label}
        options={options}
        chosen={[value]}
        onChoose={(chosen) => {
          review.answer(field, chosen);
          close();
        }}
      />
      {extra?.(close)}
    </Sheet>
  );
  return (
    <PickerField
      needed
      label={label}
      value={text}
      error={review.errorFor(field, { isBlank: !text })}
      sheet={sheet}
    />
  );
}
