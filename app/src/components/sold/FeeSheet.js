// Takes the fee that the marketplace really charged, or goes back to the estimate.
import useAccount from '../../hooks/useAccount';
import useAction from '../../hooks/useAction';
import AmountSheet from '../AmountSheet';
import Button from '../Button';
import Notice from '../Notice';

export default function FeeSheet({ item, onClose }) {
  const { sales } = useAccount();
  const estimate = useAction(() => sales.setFee(item.id, null).then(onClose), { inline: true });
  const backToEstimate = (
    <>
      <Notice error={estimate.error} />
      <Button variant="link" title="Use the estimate" onPress={estimate.run} />
    </>
  );

  return (
    <AmountSheet
      title="Selling fee"
      label="Fee you were charged"
      hint="It is on the order’s page. Fees on shipping and sales tax often put it above the estimate."
      cents={item.soldFee}
      extra={item.soldMarket && !item.soldFeeIsEstimate ? backToEstimate : null}
      onSave={(fee) => sales.setFee(item.id, fee)}
      onClose={onClose}
    />
  );
}
