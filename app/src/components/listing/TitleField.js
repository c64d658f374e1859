// The title, shown whole, with a count against eBay's limit: most marketplaces stop at or near it.
import { TITLE_LIMIT } from '@flipwren/common/ebay/listing';
import { oneLine } from '../../utils/wording';
import Doubt from './Doubt';
import ListingField from './ListingField';

const AS_ONE_LINE = { parse: oneLine, format: (text) => text };

export default function TitleField({ editor }) {
  const { length } = editor.item.title;
  return (
    <>
      <ListingField
        field="title"
        as={AS_ONE_LINE}
        editor={editor}
        multiline
        short
        submitBehavior="blurAndSubmit"
        autoCapitalize="words"
        placeholder="Brand, item, color, size"
        aside={`${length} / ${TITLE_LIMIT}`}
        hint={length > TITLE_LIMIT && 'Where this is too long, its last words are left off.'}
      />
      <Doubt field="title" editor={editor} />
    </>
  );
}
