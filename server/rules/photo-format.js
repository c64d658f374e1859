// Which uploads are photos that we take, told by their first bytes and never by their name or declared type.
const HEAD_BYTES = 16;
const ACCEPTED = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC = /^.{4}ftyp(hei[cxms]|hev[cxms]|mif1|msf1)/s;

/** A sentence for the user, or null for a JPEG, PNG or WebP. */
function formatProblem(bytes) {
  if (bytes.length === 0) return 'The photo is empty. Take it again.';
  const head = bytes.toString('latin1', 0, HEAD_BYTES);
  if (HEIC.test(head)) return "HEIC photos aren't supported. Send it as a JPEG, PNG or WebP.";
  return ACCEPTED.test(head) ? null : "That file isn't a JPEG, PNG or WebP photo.";
}

module.exports = { formatProblem };
