/** The browser draws a map of its own under the street map, and needs the gazetteer's names for it. */
export const HAS_BUNDLED_MAP: boolean = true;
