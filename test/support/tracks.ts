const ORIGIN = { lat: -34.6037, lng: -58.3816 };
const METERS_PER_DEGREE = 111_195.08;

/** Returns the coordinates `northM` and `eastM` meters from the Obelisco. */
export function offsetCoordinates(northM, eastM = 0) {
  return {
    lat: ORIGIN.lat + northM / METERS_PER_DEGREE,
    lng: ORIGIN.lng + eastM / (METERS_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180)),
  };
}

/** Returns `stepCount + 1` fixes heading north; the defaults are a walk at 3.6 km/h. */
export function buildFixes(stepCount, { startMs = 0, startM = 0, stepM = 10, stepMs = 10_000 } = {}) {
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    ...offsetCoordinates(startM + index * stepM),
    t: startMs + index * stepMs,
    accuracyM: 5,
  }));
}
