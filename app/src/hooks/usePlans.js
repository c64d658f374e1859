import { useEffect, useState } from 'react';
import useAccount from './useAccount';

/** The plans on sale: `plans` once loaded, or `error`, and `reload` to try again. */
export default function usePlans() {
  const { subscription } = useAccount();
  const [result, setResult] = useState(null);

  useEffect(() => {
    if (result) return;
    subscription.getPlans().then(
      (plans) => setResult({ plans }),
      (error) => setResult({ error }),
    );
  }, [subscription, result]);

  return { ...result, reload: () => setResult(null) };
}
