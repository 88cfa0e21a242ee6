import maxBy from 'lodash/maxBy';

import { getTolerance, isBend } from './partScale';
import { findPeak, getHeight, type PeakSearch, type TimeBounds } from './peakSearch';
import type { Sample } from './sampleSource';
import type { Task } from '../../scheduling/task';

interface Envelope {
  /** The highest sample of each column in which the grid misses a peak. */
  readonly peaks: readonly Sample[];
  readonly poleTimes: readonly number[];
}

interface Column extends TimeBounds {
  /** The highest sample so far. */
  best: Sample | null;
  /** The number of sharp local maxima of the grid in the column. */
  sharpPeakCount: number;
  /** True if a sharp local maximum is in or right beside the column. */
  needsSearch: boolean;
  /** The width of the latest peak found, or Infinity before a search. */
  peakWidth: number;
  poleTime: number | null;
}

/** Half a period of a sinusoid, as a generous multiple of the width of its flat top. */
const HALF_PERIOD_WIDTHS = 128;

/** In columns. A peak with a flat top this narrow can recur in every column. */
const FAST_PEAK_WIDTH = 1 / 256;

/** The number of columns on each side that a column is compared with. */
const NEIGHBOR_COUNT = 4;

/** A dip in the envelope that survives this many searches is real. */
const MAX_RETRY_COUNT = 8;

/** The number of samples from which a repeated search takes its start. */
const SEED_COUNT = 8;

function createColumns(search: PeakSearch, samples: readonly Sample[]): Column[] {
  const { tMin, tMax, columnCount, columnWidth } = search.source;
  const columns = Array.from({ length: columnCount }, (_, index): Column => ({
    startTime: tMin + index * columnWidth,
    endTime: Math.min(tMin + (index + 1) * columnWidth, tMax),
    best: null,
    sharpPeakCount: 0,
    needsSearch: false,
    peakWidth: Infinity,
    poleTime: null,
  }));
  for (const sample of samples) recordSample(search, findColumn(search, columns, sample.t), sample);
  return columns;
}

function findColumn({ source }: PeakSearch, columns: readonly Column[], t: number): Column {
  return columns[Math.floor((t - source.tMin) / source.columnWidth)] ?? columns[columns.length - 1];
}

function selectHigher(search: PeakSearch, best: Sample | null, sample: Sample): Sample | null {
  return getHeight(search, sample) > (best ? getHeight(search, best) : -Infinity) ? sample : best;
}

function recordSample(search: PeakSearch, column: Column, sample: Sample): void {
  column.best = selectHigher(search, column.best, sample);
}

/** Returns the index of each local maximum that is a bend. */
function listSharpPeakIndexes({ scale, sign }: PeakSearch, samples: readonly Sample[]): number[] {
  const { part } = scale;
  const indexes: number[] = [];
  for (let index = 1; index < samples.length - 1; index++) {
    const previous = samples[index - 1];
    const sample = samples[index];
    const next = samples[index + 1];
    const isBelowNeighbor =
      sign * (previous[part] - sample[part]) > 0 || sign * (next[part] - sample[part]) > 0;
    if (!isBelowNeighbor && isBend(scale, previous, sample, next)) indexes.push(index);
  }
  return indexes;
}

/** `nearbyPeakWidth` gives the scale of the waveform, which saves the steps down to it. */
function* searchColumn(
  search: PeakSearch,
  column: Column,
  start: Sample | null,
  nearbyPeakWidth: number,
): Task<void> {
  if (!start) return;
  const reach = HALF_PERIOD_WIDTHS * nearbyPeakWidth;
  const startTime = Math.max(start.t - reach, column.startTime);
  const endTime = Math.min(start.t + reach, column.endTime);
  let peak = yield* findPeak(search, { startTime, endTime }, start);
  // The reach was too short if the curve was flat across it, or rose to its end.
  if (peak.type === 'finite' && Math.abs(peak.sample.t - start.t) + 2 * peak.width > reach) {
    peak = yield* findPeak(search, column, peak.sample);
  }
  if (peak.type === 'pole') {
    column.poleTime = peak.t;
  } else {
    column.peakWidth = peak.width;
    recordSample(search, column, peak.sample);
  }
}

/** Returns the highest of `columns` that has several peaks, or one far narrower than itself. */
function findHighestFastColumn(search: PeakSearch, columns: readonly Column[]): Column | undefined {
  const maxWidth = FAST_PEAK_WIDTH * search.source.columnWidth;
  return maxBy(
    columns.filter(({ peakWidth, sharpPeakCount }) => peakWidth < maxWidth || sharpPeakCount > 1),
    (column) => getColumnHeight(search, column),
  );
}

function getColumnHeight(search: PeakSearch, { best }: Column): number {
  return best ? getHeight(search, best) : -Infinity;
}

/** Returns the height above which a sample is visibly higher than the column. */
function getVisibleHeight(search: PeakSearch, { best }: Column): number {
  return best ? getHeight(search, best) + getTolerance(search.scale, best) : Infinity;
}

/** Returns a nearby fast column, if the column is visibly below a fast one on each side. */
function findDipEdge(search: PeakSearch, columns: readonly Column[], index: number): Column | null {
  const { best, poleTime } = columns[index];
  if (!best || poleTime !== null) return null;
  const sides = [
    columns.slice(Math.max(index - NEIGHBOR_COUNT, 0), index),
    columns.slice(index + 1, index + 1 + NEIGHBOR_COUNT),
  ];
  const minHeight = getVisibleHeight(search, columns[index]);
  let edge: Column | undefined;
  for (const side of sides.filter(({ length }) => length === NEIGHBOR_COUNT)) {
    edge = findHighestFastColumn(search, side);
    if (!edge || getColumnHeight(search, edge) <= minHeight) return null;
  }
  return edge ?? null;
}

/**
 * Returns a time in the column at which to look for a higher peak. The peaks of two columns lie
 * whole periods apart, so their distance, taken from a neighbor's peak, predicts another.
 */
function chooseSeedTime(
  { source }: PeakSearch,
  columns: readonly Column[],
  column: Column,
  edge: Column,
): number {
  const { startTime, endTime } = column;
  const pairIndex = Math.floor(source.getRandom() * columns.length);
  const offset = Math.round((startTime - edge.startTime) / source.columnWidth);
  const getPeakTime = (peakColumn?: Column): number => peakColumn?.best?.t ?? NaN;
  const t =
    getPeakTime(edge) + getPeakTime(columns[pairIndex + offset]) - getPeakTime(columns[pairIndex]);
  return t > startTime && t < endTime ? t : startTime + source.getRandom() * (endTime - startTime);
}

/** Searches again where a search may have ended on a lesser peak. Returns whether a dip rose. */
function* retryDips(search: PeakSearch, columns: readonly Column[]): Task<boolean> {
  const { source } = search;
  let hasRisen = false;
  for (let index = 0; index < columns.length && source.hasBudget(); index++) {
    const edge = findDipEdge(search, columns, index);
    if (!edge) continue;
    const column = columns[index];
    const visibleHeight = getVisibleHeight(search, column);
    let start: Sample | null = null;
    for (let seedIndex = 0; seedIndex < SEED_COUNT; seedIndex++) {
      const seed = source.takeSample(chooseSeedTime(search, columns, column, edge));
      if (source.isYieldDue()) yield source.getProgress();
      start = selectHigher(search, start, seed);
    }
    yield* searchColumn(search, column, start, edge.peakWidth);
    hasRisen ||= getColumnHeight(search, column) > visibleHeight;
  }
  return hasRisen;
}

function* searchSharpPeaks(search: PeakSearch, samples: readonly Sample[]): Task<Column[]> {
  const peakIndexes = listSharpPeakIndexes(search, samples);
  if (peakIndexes.length === 0) return [];
  const columns = createColumns(search, samples);
  for (const index of peakIndexes) {
    findColumn(search, columns, samples[index].t).sharpPeakCount++;
    for (const { t } of samples.slice(index - 1, index + 2)) {
      findColumn(search, columns, t).needsSearch = true;
    }
  }

  for (const [index, column] of columns.entries()) {
    if (column.needsSearch && search.source.hasBudget()) {
      yield* searchColumn(search, column, column.best, columns[index - 1]?.peakWidth ?? Infinity);
    }
  }
  return columns;
}

/** Finds the extremes and poles that lie between `samples`. */
export function* findEnvelope(
  searches: readonly PeakSearch[],
  samples: readonly Sample[],
): Task<Envelope> {
  const results: { search: PeakSearch; columns: Column[]; isRising: boolean }[] = [];
  for (const search of searches) {
    results.push({ search, columns: yield* searchSharpPeaks(search, samples), isRising: true });
  }
  // The searches take turns, so that they share what is left of the budget.
  for (let retryCount = 0; retryCount < MAX_RETRY_COUNT; retryCount++) {
    for (const result of results.filter(({ isRising }) => isRising)) {
      result.isRising = yield* retryDips(result.search, result.columns);
    }
  }
  const columns = results.flatMap((result) => result.columns);
  return {
    peaks: columns.flatMap(({ best, peakWidth }) => (best && peakWidth < Infinity ? [best] : [])),
    poleTimes: columns.flatMap(({ poleTime }) => poleTime ?? []),
  };
}
