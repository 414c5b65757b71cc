import type { Language } from '../../language';
import type { Bounds } from '../../model';
import { nameColumn } from './naming';
import { pointOf, type GazetteerFile } from './places';
import type { MapLabel } from './results';
import { KINDS, LAST_LABEL_ZOOM, toUnits } from './schema';

const MOST_LABELS = 80;

export async function labelsIn(
  file: GazetteerFile,
  { south, west, north, east }: Bounds,
  zoom: number,
  language: Language,
): Promise<MapLabel[]> {
  const zooms = Array.from({ length: Math.max(0, Math.min(Math.floor(zoom), LAST_LABEL_ZOOM)) + 1 }, (_, at) => at);
  // Measuring eastwards from the western edge holds across the antimeridian, and on a map that has wrapped around.
  const width = east < west ? east - west + 360 : east - west;
  const westEdge = (((west % 360) + 360) % 360) - 720;
  const rows = await file.execute(
    `SELECT ${nameColumn(language)} AS name, kind, shown.lat, shown.lng FROM (
       SELECT zoom, lat, lng, place FROM labels
       WHERE zoom IN (SELECT value FROM json_each(?)) AND lat BETWEEN ? AND ? AND (lng - ?) % ${toUnits(360)} <= ?
       ORDER BY zoom, place LIMIT ${MOST_LABELS}
     ) shown CROSS JOIN places ON id = place ORDER BY zoom, place`,
    [JSON.stringify(zooms), ...[south, north, westEdge, width].map(toUnits)],
  );
  return rows.map((row, rank) => ({
    ...pointOf(row),
    name: String(row.name),
    kind: KINDS[Number(row.kind)] === 'station' ? 'station' : 'city',
    rank,
  }));
}
