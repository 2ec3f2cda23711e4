/** The indices from `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}

interface Candidate extends Span {
  cost: number;
  isComplete: boolean;
}

/** Bounds the time that a pad full of scribbles can take. */
const MAX_ROUND_COUNT = 8;

/** `candidates` are ordered by `end`. */
function findShortestPath(candidates: readonly Candidate[], itemCount: number): Candidate[] {
  const best = new Map<number, { cost: number; path: Candidate[] }>([[0, { cost: 0, path: [] }]]);
  for (const candidate of candidates) {
    const prefix = best.get(candidate.start);
    if (prefix === undefined) continue;
    const cost = prefix.cost + candidate.cost;
    if (cost < (best.get(candidate.end)?.cost ?? Infinity)) {
      best.set(candidate.end, { cost, path: [...prefix.path, candidate] });
    }
  }
  return best.get(itemCount)?.path ?? [];
}

/**
 * Splits `itemCount` items into consecutive spans with the least sum of both costs. The slow cost
 * must not be negative: it is computed only for spans that the fast cost has not ruled out.
 */
export function findCheapestPartition(
  itemCount: number,
  maxSpanLength: number,
  computeFastCost: (span: Span) => number,
  computeSlowCost: (span: Span) => number,
): Span[] {
  const candidates: Candidate[] = [];
  for (let end = 1; end <= itemCount; end++) {
    for (let start = Math.max(0, end - maxSpanLength); start < end; start++) {
      const cost = computeFastCost({ start, end });
      if (cost < Infinity) candidates.push({ start, end, cost, isComplete: false });
    }
  }
  const hasAlternative = (span: Span): boolean =>
    candidates.some((other) => other !== span && other.start < span.end && other.end > span.start);

  let path = findShortestPath(candidates, itemCount);
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const incomplete = path.filter((span) => !span.isComplete && hasAlternative(span));
    if (incomplete.length === 0) break;
    for (const candidate of incomplete) {
      candidate.cost += computeSlowCost(candidate);
      candidate.isComplete = true;
    }
    path = findShortestPath(candidates, itemCount);
  }
  return path.map(({ start, end }) => ({ start, end }));
}
