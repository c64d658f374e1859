// Everything that will go to eBay, to review and mend before publishing or updating.
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { aspectField } from '@flipwren/common/ebay/aspects';
import { TITLE_LIMIT } from '@flipwren/common/ebay/listing';
import { Spacing } from '../../constants/theme';
import useEbayReview from '../../hooks/useEbayReview';
import { typedValues } from '../../utils/ebayForm';
import { postingOn } from '../../utils/postings';
import Column from '../Column';
import Field from '../Field';
import TitledCard from '../item/TitledCard';
import MoneyField from '../MoneyField';
import Notice from '../Notice';
import Screen from '../Screen';
import Txt from '../Txt';
import AspectFields from './AspectFields';
import CategoryFields from './CategoryFields';
import DeliveryFields from './DeliveryFields';
import FeeCard from './FeeCard';
import LiveListingCard from './LiveListingCard';
import PhotoStrip from './PhotoStrip';
import Problem from './Problem';
import ReviewFooter from './ReviewFooter';

const SECTION_FIELDS = {
  offer: /^(photos|title|price)$/,
  category: /^(category|condition|descriptors\..*)$/,
  delivery: /^(shipping|returns|parcel|postalCode)$/,
  description: /^description$/,
};

/** The section that shows a field, if any does. */
function sectionOf(field, { aspects }) {
  if (aspects.some(({ name }) => aspectField(name) === field)) return 'aspects';
  return Object.keys(SECTION_FIELDS).find((section) => SECTION_FIELDS[section].test(field));
}

function scrollTo(scroller, view) {
  view?.measureLayout(scroller.getInnerViewRef(), (_x, y) => scroller.scrollTo({ y: y - Spacing.md }));
}

export default function ReviewForm({ item, setup, atEbay, photos, onPublished }) {
  const review = useEbayReview({ item, setup, atEbay, photos, onPublished });
  const { listing, failure, rules } = review;
  const typed = typedValues(item);
  const scroller = useRef(null);
  const sections = useRef({});

  const refusedSection = sectionOf(failure?.field, rules);
  useEffect(() => {
    if (review.tried) scrollTo(scroller.current, sections.current[refusedSection]);
  }, [failure, refusedSection, review.tried]);

  function submit() {
    scrollTo(scroller.current, sections.current[sectionOf(Object.keys(review.problems)[0], rules)]);
    review.submit();
  }

  // An edit made while the listing is on its way would look published and not be.
  const section = { gap: 'snug', collapsable: false, style: review.sending && styles.frozen };
  const input = (field) => ({
    value: typed[field],
    error: review.errorFor(field),
    readOnly: review.sending,
    onChangeText: (text) => review.answer(field, text),
  });

  return (
    <Screen
      scrollRef={scroller}
      footer={<ReviewFooter review={review} failure={refusedSection ? null : failure} onSubmit={submit} />}
    >
      {review.isLive ? <LiveListingCard itemId={item.id} {...atEbay.data} /> : null}
      {atEbay.data.state === 'unlisted' && postingOn(item, 'ebay') && !review.tried ? (
        <Notice
          tone="warning"
          text="Your records already show this on eBay. If that listing is still up, end it first, or the item could sell twice."
        />
      ) : null}
      <Column {...section} ref={(view) => void (sections.current.offer = view)}>
        <PhotoStrip review={review} />
        <Field
          label="eBay title"
          aside={`${listing.title.length} / ${TITLE_LIMIT}`}
          multiline
          short
          submitBehavior="blurAndSubmit"
          {...input('title')}
        />
        <MoneyField label="Price" {...input('price')} />
        <FeeCard item={item} review={review} />
      </Column>
      <Column {...section} ref={(view) => void (sections.current.category = view)}>
        <CategoryFields review={review} />
      </Column>
      {/* These wait for the category's fields, which would otherwise push them from under a thumb. */}
      {review.category.loading && !review.category.rules ? null : (
        <>
          <Column {...section} ref={(view) => void (sections.current.aspects = view)}>
            <AspectFields review={review} />
          </Column>
          <Column {...section} ref={(view) => void (sections.current.delivery = view)}>
            <DeliveryFields review={review} setup={setup} parcel={typed.parcel} />
          </Column>
          <Column {...section} ref={(view) => void (sections.current.description = view)}>
            <TitledCard title="Description">
              <Txt>{listing.description}</Txt>
              <Problem text={review.errorFor('description')} />
            </TitledCard>
          </Column>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  frozen: { pointerEvents: 'box-only' },
});
