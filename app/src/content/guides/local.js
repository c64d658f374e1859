// Guides for the marketplaces where buyer and seller meet. Where a site publishes no limit, these keep to the
// lowest one reported.
import { CATEGORY, choose, CONDITION, DESCRIPTION, fill, graded, PHOTOS, PRICE, TITLE } from './parts';

const LOCATION = choose('Location', 'Give your neighborhood or ZIP code, not your street address.');

export const LOCAL_GUIDES = [
  {
    market: 'facebook',
    formUrl: 'https://www.facebook.com/marketplace/create/item',
    photos: 10,
    description: { limit: 5000 },
    tags: { most: 20 },
    price: { wholeDollars: true },
    conditions: graded('New', 'New', 'Used - Like New', 'Used - Good', 'Used - Fair', 'Used - Fair'),
    steps: [PHOTOS, TITLE, PRICE, CATEGORY, CONDITION, DESCRIPTION, fill('tags', 'Product tags'), LOCATION],
  },
  {
    market: 'offerup',
    formUrl: 'https://offerup.com/post',
    caution: 'OfferUp allows no links or contact details in a listing.',
    photos: 12,
    description: { limit: 1000 },
    price: { wholeDollars: true },
    conditions: graded(
      'New',
      'Open box (never used)',
      'Used (normal wear)',
      'Used (normal wear)',
      'Other (see description)',
      'For parts',
    ),
    steps: [PHOTOS, TITLE, DESCRIPTION, CATEGORY, CONDITION, PRICE, LOCATION],
  },
  {
    market: 'craigslist',
    formUrl: 'https://post.craigslist.org/',
    caution: 'Craigslist counts a business selling its stock as a dealer, and charges dealers $5 a post.',
    photos: 24,
    description: {},
    price: { wholeDollars: true },
    conditions: graded('new', 'like new', 'excellent', 'good', 'fair', 'salvage'),
    steps: [
      choose('City and posting type', 'Pick your city, then “for sale by owner” or “for sale by dealer”.'),
      CATEGORY,
      fill('title', 'Posting title'),
      PRICE,
      LOCATION,
      DESCRIPTION,
      CONDITION,
      fill('photos', 'Images', 'They come after the map.'),
    ],
  },
  {
    market: 'nextdoor',
    formUrl: 'https://nextdoor.com/for_sale_and_free/',
    caution: 'Nextdoor’s listings are meant for neighbors’ own belongings, not a business’s stock.',
    photos: 10,
    description: { limit: 8192 },
    price: { wholeDollars: true },
    steps: [
      choose('Start a post', 'Choose “Sell or give away an item”.'),
      PHOTOS,
      TITLE,
      DESCRIPTION,
      PRICE,
      CATEGORY,
      LOCATION,
    ],
  },
];
