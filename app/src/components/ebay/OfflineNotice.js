// Why an eBay action is disabled.
import Notice from '../Notice';

export default function OfflineNotice() {
  return (
    <Notice tone="warning" icon="cloud-offline-outline" text="You’re offline, and eBay needs a connection." />
  );
}
