import type { Db } from '../database/schema';
import type { Language } from '../language';
import type { BuiltInGenre } from '../model';
import { fold } from '../text/fold';

export interface Genre {
  id: string;
  /** In English for a built-in genre. Screens show `genreName`. */
  name: string;
  builtIn: boolean;
  colour: string;
}

export async function readGenres(db: Db): Promise<Genre[]> {
  const rows = await db.selectFrom('genres').select(['id', 'name', 'builtIn', 'colour']).orderBy('sortOrder').execute();
  return rows.map((row) => ({ ...row, builtIn: row.builtIn === 1 }));
}

/** For an item that was set aside while its genre could be deleted. */
export function withKnownGenre<T extends { genreId?: string | null }>(item: T, genres: readonly Genre[]): T {
  return genres.some(({ id }) => id === item.genreId) ? item : { ...item, genreId: null };
}

const IN_JAPANESE: Record<BuiltInGenre, string> = {
  Cooking: '料理',
  Food: 'グルメ',
  Travel: '旅行',
  Animals: '動物',
  Fashion: 'ファッション',
  Other: 'その他',
};

export const genreName = (genre: Genre, language: Language): string =>
  genre.builtIn && language === 'ja' ? IN_JAPANESE[genre.name as BuiltInGenre] : genre.name;

/** The genre of this name in either language, whatever its case or width. */
export function genreNamed(genres: readonly Genre[], name: string): Genre | undefined {
  const folded = fold(name.trim());
  return genres.find((genre) => fold(genre.name) === folded || fold(genreName(genre, 'ja')) === folded);
}
