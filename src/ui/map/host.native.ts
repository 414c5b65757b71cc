/** A phone has the system's map, which brings its own names. */
export const HAS_BUNDLED_MAP: boolean = false;
