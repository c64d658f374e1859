import { useNavigation } from '@react-navigation/native';
import useAction from './useAction';
import usePrompts from './usePrompts';

/**
 * A useAction for `work(options, …)` that may have to end an eBay listing first. If eBay doesn't end it, the
 * seller is told that it is still up, and can reconnect or vouch that it has ended.
 */
export default function useEndingAction(work) {
  const navigation = useNavigation();
  const { choose } = usePrompts();

  return useAction(async (...args) => {
    try {
      await work({}, ...args);
    } catch (error) {
      if (error.code !== 'STILL_ON_EBAY') throw error;
      const reconnect = { title: 'Reconnect eBay', value: () => navigation.navigate('EbaySettings') };
      const next = await choose({
        title: 'The eBay listing wasn’t ended',
        message: `Buyers may still see it. ${error.message}`,
        choices: [
          ...(error.cause.code === 'EBAY_RECONNECT' ? [reconnect] : []),
          {
            title: 'I ended it myself',
            variant: 'outline',
            value: () => work({ alreadyEnded: true }, ...args),
          },
        ],
      });
      await next?.();
    }
  });
}
