// The publish form's one button, under whatever is holding it up.
import useOnline from '../../hooks/useOnline';
import { counted } from '../../services/formats';
import Button from '../Button';
import Notice from '../Notice';
import ProgressBar from '../ProgressBar';
import OfflineNotice from './OfflineNotice';

function Holdup({ review, failure }) {
  const { sent, total, loading } = review.photos;
  const wanting = review.category.loading ? 0 : Object.keys(review.problems).length;
  if (failure) return <Notice error={failure} />;
  if (wanting > 0) return <Notice tone="warning" text={`eBay needs ${counted(wanting, 'more answer')}.`} />;
  return loading && sent < total ? (
    <ProgressBar text={`Sending photos: ${sent} of ${total}`} share={sent / total} />
  ) : null;
}

/** `failure` is one that has no field of its own to stand beside. */
export default function ReviewFooter({ review, failure, onSubmit }) {
  const online = useOnline();
  const retries = failure || review.failure?.field === 'photos';
  return (
    <>
      {online ? <Holdup review={review} failure={failure} /> : <OfflineNotice />}
      <Button
        title={retries && online ? 'Retry' : review.isLive ? 'Update listing' : 'Publish'}
        busy={online && (review.sending || review.preparing)}
        disabled={!online || review.preparing}
        onPress={onSubmit}
      />
    </>
  );
}
