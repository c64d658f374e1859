// eBay's consent page in a popup. dev/public/consent-return.html reports where it ended.
const CLOSED_CHECK_MS = 250;

export const consentWindow = {
  open: (url) =>
    new Promise((resolve) => {
      const popup = window.open(url, '_blank', 'popup,width=420,height=680');
      if (!popup) throw new Error('The browser blocked the consent window.');
      const closedCheck = setInterval(() => popup.closed && finish(null), CLOSED_CHECK_MS);
      const hear = ({ source, data }) => source === popup && finish(data);
      window.addEventListener('message', hear);

      function finish(returnUrl) {
        clearInterval(closedCheck);
        window.removeEventListener('message', hear);
        popup.close();
        resolve(returnUrl);
      }
    }),
};
