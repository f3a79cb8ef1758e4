/** The same seed gives the same run of numbers from 0 up to 1. */
export function seededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) * 2_654_435) % modulus;
  return () => (state = (state * 48_271) % modulus) / modulus;
}
