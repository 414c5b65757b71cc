/** A phone has its share menu. */
export const Bookmarklet = (): null => null;
