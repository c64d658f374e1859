/** Gives `inTurn(work)`, which runs each piece of work once the one before it has ended, however that ended. */
export function createTurns() {
  let last = Promise.resolve();
  return (work) => {
    const turn = last.then(work);
    last = turn.catch(() => {});
    return turn;
  };
}

/** The same with a separate line for each key: `inTurn(key, work)`. */
export function createKeyedTurns(lines = new Map()) {
  return (key, work) => {
    if (!lines.has(key)) lines.set(key, createTurns());
    return lines.get(key)(work);
  };
}
