// Where a seller goes to take a listing down. Where the address of the seller's own listings depends on their
// user name, or isn't known, the link opens the marketplace itself.
export const LISTING_PAGES = {
  ebay: 'https://www.ebay.com/sh/lst/active',
  poshmark: 'https://poshmark.com/',
  mercari: 'https://www.mercari.com/mypage/listings/active/',
  depop: 'https://www.depop.com/sellinghub/',
  facebook: 'https://www.facebook.com/marketplace/you/selling',
  offerup: 'https://offerup.com/',
  craigslist: 'https://accounts.craigslist.org/login/home',
  nextdoor: 'https://nextdoor.com/for_sale_and_free/',
  vinted: 'https://www.vinted.com/',
  grailed: 'https://www.grailed.com/',
  etsy: 'https://www.etsy.com/your/shops/me/tools/listings',
};
