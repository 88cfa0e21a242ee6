/**
 * The values of recent subtrees. A key holds the ids of its operands (hash consing), so equal
 * subtrees of any two trees share an entry, and a key press recomputes one path to the root.
 */
import type { DecimalEstimate } from '../../math/decimal/decimalEstimate';

export interface CachedResult {
  /** A serial number, as text because it is only ever part of a key. */
  readonly id: string;
  readonly estimate: DecimalEstimate;
}

/** Entries: several times the nodes of the longest row. An entry unused for as long is dropped. */
const GENERATION_SIZE = 4096;

let currentGeneration = new Map<string, CachedResult>();
let previousGeneration = new Map<string, CachedResult>();
let nextId = 0;

function keepResult(key: string, result: CachedResult): CachedResult {
  if (currentGeneration.size >= GENERATION_SIZE) {
    previousGeneration = currentGeneration;
    currentGeneration = new Map();
  }
  currentGeneration.set(key, result);
  return result;
}

export function findResult(key: string): CachedResult | undefined {
  const result = currentGeneration.get(key);
  if (result) return result;
  const previousResult = previousGeneration.get(key);
  return previousResult && keepResult(key, previousResult);
}

export function addResult(key: string, estimate: DecimalEstimate): CachedResult {
  return keepResult(key, { id: String(nextId++), estimate });
}

export function clearResultCache(): void {
  currentGeneration.clear();
  previousGeneration.clear();
}
