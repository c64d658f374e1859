// Long work is written as "steps": a generator that yields how far it has come, from 0 to 1, and returns its
// result. The app runs steps in slices, so that the screen keeps answering.

/** Runs `steps` as the part of a larger job that lies between the shares `from` and `to`. */
export function* stretch(steps, from, to) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
    yield from + (to - from) * value;
  }
}

/** Runs `steps` without a pause. */
export function resultOf(steps) {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}
