// The listing's category, and its condition in that category's own terms.
import { descriptorField } from '@flipwren/common/ebay/listing';
import Loading from '../Loading';
import Notice from '../Notice';
import Txt from '../Txt';
import CategorySheet from './CategorySheet';
import ChoiceField from './ChoiceField';
import PickerField from './PickerField';

const optionsOf = (named) => named.map(({ id, name }) => ({ value: id, text: name }));

export default function CategoryFields({ review }) {
  const { category, listing, rules, isLive } = review;
  const condition = rules.conditions.find(({ id }) => id === listing.conditionId);
  const { name, path } = category.choice ?? {};
  return (
    <>
      <PickerField
        label="Category"
        value={name ? [...path.slice(-1), name].join(' › ') : category.loading && 'Finding one…'}
        needed
        disabled={isLive && Boolean(name)}
        error={category.loading || category.error ? null : review.errorFor('category', { isBlank: !name })}
        sheet={(close) => (
          <CategorySheet
            category={category}
            onChoose={(chosen) => review.answer('category', chosen)}
            onClose={close}
          />
        )}
      />
      {isLive ? (
        <Txt variant="small" tone="muted">
          To change the category, end the listing and publish it again.
        </Txt>
      ) : null}
      <Notice error={category.error} action={{ title: 'Retry', onPress: category.reload }} />
      {category.loading && !category.rules ? <Loading text="Getting eBay’s questions for this item" /> : null}
      {rules.conditions.length > 0 ? (
        <ChoiceField
          review={review}
          field="condition"
          label="Condition"
          options={optionsOf(rules.conditions)}
          value={listing.conditionId}
        />
      ) : null}
      {condition?.descriptors.map((descriptor) => (
        <ChoiceField
          key={descriptor.id}
          review={review}
          field={descriptorField(descriptor.id)}
          label={descriptor.name}
          options={optionsOf(descriptor.options)}
          value={listing.descriptors[descriptor.id]}
        />
      ))}
    </>
  );
}
