/** Returns a seeded generator of numbers in [0, 1): a 32-bit LCG. */
export function createRandom(seed) {
  let state = seed >>> 0;
  return function nextRandom() {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

export function pickItem(nextRandom, items) {
  return items[Math.floor(nextRandom() * items.length)];
}
