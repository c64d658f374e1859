// Keeps count of the uploads that this process holds in memory. One account may fill half of the room at most.

function createUploadRoom({ maxUploads, maxBytes }) {
  const total = { uploads: 0, bytes: 0 };
  const byUser = new Map();

  const fits = (held, more, share) =>
    held.uploads + more.uploads <= maxUploads * share && held.bytes + more.bytes <= maxBytes * share;
  const heldBy = (userId) => byUser.get(userId) ?? { uploads: 0, bytes: 0 };

  function count(userId, { uploads, bytes }, sign) {
    const own = heldBy(userId);
    for (const held of [total, own]) {
      held.uploads += sign * uploads;
      held.bytes += sign * bytes;
    }
    if (own.uploads === 0) byUser.delete(userId);
    else byUser.set(userId, own);
  }

  /** A place for one upload. `growTo(bytes)` takes or widens it, and is false when there is no room. */
  function placeFor(userId) {
    let taken = { uploads: 0, bytes: 0 };
    return {
      growTo(bytes) {
        const more = { uploads: 1 - taken.uploads, bytes: Math.max(0, bytes - taken.bytes) };
        if (!fits(total, more, 1) || !fits(heldBy(userId), more, 1 / 2)) return false;
        count(userId, more, 1);
        taken = { uploads: 1, bytes: taken.bytes + more.bytes };
        return true;
      },
      leave: () => count(userId, taken, -1),
    };
  }

  return { placeFor };
}

module.exports = { createUploadRoom };
