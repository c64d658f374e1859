// Shows eBay's consent page in the system's sign-in browser, until the server sends it back to the app.
import { openAuthSessionAsync } from 'expo-web-browser';

const RETURN_URL = 'flipwren://ebay';

export const consentWindow = {
  async open(url) {
    const result = await openAuthSessionAsync(url, RETURN_URL);
    return result.type === 'success' ? result.url : null;
  },
};
