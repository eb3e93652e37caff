const MAX_TICK_INTERVAL_COUNT = 3;

export interface Point {
  x: number;
  y: number;
}

/** Both bounds are fractions of a turn, clockwise from the top. */
export interface DonutSlice {
  /** The index of the slice's value. */
  index: number;
  startTurn: number;
  endTurn: number;
}

/** Returns a slice for each positive element of `values`. Each spans about `minTurn` at least, so it stays visible. */
export function computeDonutSlices(values: number[], minTurn: number): DonutSlice[] {
  const total = values.reduce((sum, value) => sum + Math.max(value, 0), 0);
  const weights = values.map((value) => (value > 0 ? Math.max(value / total, minTurn) : 0));
  const sumWeights = (count: number): number => weights.slice(0, count).reduce((sum, weight) => sum + weight, 0);
  const getTurn = (index: number): number => sumWeights(index) / sumWeights(weights.length);
  return weights.flatMap((weight, index) =>
    weight > 0 ? [{ index, startTurn: getTurn(index), endTurn: getTurn(index + 1) }] : [],
  );
}

/** Returns the slice in the direction of `offset` from the center; none within `innerRadius`. */
export function findSliceAt(slices: DonutSlice[], offset: Point, innerRadius: number): DonutSlice | undefined {
  if (Math.hypot(offset.x, offset.y) < innerRadius) return undefined;
  const turn = (Math.atan2(offset.x, -offset.y) / (2 * Math.PI) + 1) % 1;
  return slices.find(({ endTurn }) => turn < endTurn);
}

/** Returns the SVG path of a clockwise arc around the origin. It has two segments, because one cannot span a turn. */
export function buildArcPath(radius: number, startTurn: number, endTurn: number): string {
  const [start, middle, end] = [startTurn, (startTurn + endTurn) / 2, endTurn].map((turn) => {
    const angle = 2 * Math.PI * turn;
    return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
  });
  return `M ${start} A ${radius} ${radius} 0 0 1 ${middle} A ${radius} ${radius} 0 0 1 ${end}`;
}

export interface ValueAxis {
  /** Ascending multiples of 1, 2 or 5 times a power of ten, zero among them. */
  ticks: number[];
  /** Maps the first tick to 0 and the last to 1. */
  normalizeValue: (amountMinor: number) => number;
}

export function computeValueAxis(amountsMinor: number[]): ValueAxis {
  const minValue = Math.min(0, ...amountsMinor);
  const maxValue = Math.max(0, ...amountsMinor);
  const minStep = Math.max(100, (maxValue - minValue) / MAX_TICK_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstMultiple = Math.floor(minValue / step);
  const intervalCount = Math.max(1, Math.ceil(maxValue / step) - firstMultiple);
  return {
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => (firstMultiple + index) * step),
    normalizeValue: (amountMinor) => (amountMinor / step - firstMultiple) / intervalCount,
  };
}
