// Under the photos: the button that writes the listing, or how the writing is going.
import { ActivityIndicator } from 'react-native';
import { Colors } from '../../constants/theme';
import useUser from '../../hooks/useUser';
import { photosOfKind } from '../../utils/listingPhotos';
import { whyBlocked } from '../../utils/readiness';
import { hasListingsLeft, hasUnreadPhotos, isWritten, openRequest } from '../../utils/writtenListing';
import Button from '../Button';
import Card from '../Card';
import Column from '../Column';
import Notice from '../Notice';
import Row from '../Row';
import Txt from '../Txt';

function adviceFor(item, user) {
  if (!hasListingsLeft(user)) return 'Your free listing is used. Writing by hand is always free.';
  if (photosOfKind(item, 'front').length === 0) return 'Start with a photo, or fill it in by hand.';
  if (photosOfKind(item, 'tag').length === 0) return 'Add the tag first, to have the brand and size read.';
  return user.isPro ? 'Anything you’ve typed stays as it is.' : 'Your first listing is free.';
}

export default function WriteStatus({ item, writing: { running, error, obstacle, run } }) {
  const user = useUser();
  const action = (title) => ({ title, disabled: Boolean(obstacle), onPress: run });

  if (running) {
    return (
      <Card role="status">
        <Row gap="snug">
          <ActivityIndicator aria-hidden color={Colors.accent} />
          <Column gap="xxs" grow>
            <Txt bold>Writing your listing…</Txt>
            <Txt variant="small" tone="muted">
              Keep typing, or come back later.
            </Txt>
          </Column>
        </Row>
      </Card>
    );
  }
  if (error) return <Notice error={error} title="The listing wasn’t written" action={action('Retry')} />;
  if (openRequest(item) && item.state === 'draft') {
    return (
      <Notice
        tone="warning"
        title="The writing didn’t finish"
        text={obstacle ?? 'Trying again won’t count twice.'}
        action={action('Retry')}
      />
    );
  }
  if (isWritten(item)) {
    return hasUnreadPhotos(item) && !obstacle ? (
      <Notice icon="sparkles" text="There are new photos to read." action={action('Write again')} />
    ) : null;
  }
  return (
    <Column>
      <Button
        icon="sparkles"
        variant={whyBlocked(item) ? 'primary' : 'outline'}
        {...action('Write listing')}
      />
      <Txt variant="small" tone="muted" center>
        {obstacle ?? adviceFor(item, user)}
      </Txt>
    </Column>
  );
}
