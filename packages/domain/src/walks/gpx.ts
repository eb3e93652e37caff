import { splitIntoSegments } from './route';
import type { Walk, WalkPoint } from './walk';

/** `toFixed` avoids the exponent notation, which GPX's decimal type forbids. */
function formatTrackPoint({ lat, lng, t }: WalkPoint): string {
  return `<trkpt lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}"><time>${new Date(t).toISOString()}</time></trkpt>`;
}

/** Returns a GPX 1.1 document with one `trkseg` per segment. It contains no user text. */
export function formatGpx({ startedAt, points }: Pick<Walk, 'startedAt' | 'points'>): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Libreta" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata><time>${startedAt}</time></metadata>`,
    '<trk><type>walking</type>',
    ...splitIntoSegments(points).map((segment) => `<trkseg>\n${segment.map(formatTrackPoint).join('\n')}\n</trkseg>`),
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}
