// The description, measurements, category and style tags.
import { tagsFromText } from '../../utils/listingEdits';
import Doubt from './Doubt';
import ListingField from './ListingField';

const AS_TAGS = { parse: tagsFromText, format: (tags) => tags.join(', ') };
const WRAPPING = { multiline: true, short: true, submitBehavior: 'blurAndSubmit' };

export default function DetailFields({ editor }) {
  return (
    <>
      <ListingField
        field="description"
        editor={editor}
        multiline
        placeholder="What it is, its color and its details"
        hint="Brand, size, condition, measurements and flaws are added when you post."
      />
      <Doubt field="description" editor={editor} />
      <ListingField
        field="measurements"
        label="Measurements"
        editor={editor}
        placeholder="Chest 21 in, length 27 in"
        {...WRAPPING}
      />
      <ListingField field="category" editor={editor} placeholder="Men’s jackets" {...WRAPPING} />
      <Doubt field="category" editor={editor} />
      <ListingField
        field="styleTags"
        as={AS_TAGS}
        editor={editor}
        autoCapitalize="none"
        placeholder="western, 90s, workwear"
        {...WRAPPING}
      />
      <Doubt field="styleTags" editor={editor} />
    </>
  );
}
