// eBay's marketplace account deletion: answering its challenge, and erasing a seller on a signed notice.
const { deleteEbayUser } = require('../../queries/ebay-connections');
const { challengeResponse, isSignedBy, readSignature } = require('../../rules/ebay/deletion-notices');

const TOPIC = 'MARKETPLACE_ACCOUNT_DELETION';

function answerChallenge({ settings }, code) {
  const { deletionToken, publicUrl } = settings.ebay;
  return challengeResponse(code, deletionToken, `${publicUrl}/ebay/deletion`);
}

/** False unless eBay signed the notice. Most notices are about strangers, and change nothing. */
async function receiveNotice({ db, ebay, attempts }, { notice, signatureHeader, network }) {
  const signed = readSignature(signatureHeader);
  if (!signed || !notice) return false;
  // Anyone can post here, and made-up key ids must not spend the day's allowance of key look-ups.
  if (!ebay.application.knowsKey(signed.kid)) await attempts.spend('ebayKeyLookups', network);
  const publicKey = await ebay.application.publicKey(signed.kid);
  if (!publicKey || !isSignedBy(publicKey, notice, signed.signature)) return false;
  if (notice.metadata?.topic === TOPIC) await deleteEbayUser(db, notice.notification.data.userId);
  return true;
}

module.exports = { answerChallenge, receiveNotice };
