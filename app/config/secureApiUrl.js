// A release sends passwords, tokens and photos to this address, so both the build and the launch insist on HTTPS.
const HTTPS_ADDRESS = /^https:\/\/[a-z0-9.-]+(:\d+)?(\/[^\s?#]*)?$/i;

function secureApiUrl(address) {
  const url = (address ?? '').trim();
  if (!HTTPS_ADDRESS.test(url)) {
    throw new Error(
      `Build with FLIPWREN_API_URL set to the server's https:// address. It is ${url ? `"${url}"` : 'not set'}.`,
    );
  }
  return url.replace(/\/+$/, '');
}

module.exports = { secureApiUrl };
