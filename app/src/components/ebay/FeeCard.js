// What listing and selling at this price would cost, and what that leaves.
import useSettings from '../../hooks/useSettings';
import { dollars } from '../../services/formats';
import { profitAt } from '../../utils/askingProfit';
import { estimatedFee } from '../../utils/sales';
import Card from '../Card';
import Profit from '../Profit';
import Row from '../Row';
import Txt from '../Txt';

function Line({ text, children }) {
  return (
    <Row spread wrap gap="xxs">
      <Txt tone="muted">{text}</Txt>
      {children}
    </Row>
  );
}

function listingFeeText({ listingFee, feeIsUnavailable, preparing }) {
  if (listingFee !== null) return listingFee === 0 ? 'Free' : dollars(-listingFee);
  if (preparing) return 'Asking eBay…';
  return feeIsUnavailable ? 'eBay didn’t say' : 'Not known yet';
}

export default function FeeCard({ item, review }) {
  const settings = useSettings();
  const { price } = review.listing;
  if (review.problems.price) return null;
  const sellingFee = estimatedFee(item, 'ebay', price, settings);
  return (
    <Card role="group" aria-label="Fees and profit">
      {review.isLive ? null : (
        <Line text="Listing fee">
          <Txt bold={review.listingFee !== null}>{listingFeeText(review)}</Txt>
        </Line>
      )}
      <Line text="Selling fee, estimated">
        <Txt bold>{dollars(-sellingFee)}</Txt>
      </Line>
      <Line text="Your cost">
        <Txt bold>{dollars(-item.cost)}</Txt>
      </Line>
      <Line text="Profit">
        <Profit variant="heading" cents={profitAt(item, 'ebay', price, settings, review.listingFee ?? 0)} />
      </Line>
      <Txt variant="caption" tone="muted">
        An estimate, before shipping and sales tax.
      </Txt>
    </Card>
  );
}
