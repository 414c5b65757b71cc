import Bookmark from 'lucide-react-native/icons/bookmark';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import Shirt from 'lucide-react-native/icons/shirt';
import Star from 'lucide-react-native/icons/star';
import Utensils from 'lucide-react-native/icons/utensils';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { genreName, type Genre } from '../../core/library/genres';
import type { BuiltInGenre } from '../../core/model';
import { useLanguage } from '../../i18n';
import { useRead } from '../../queries/read';
import { Chip } from '../../ui/Chip';
import { Icon, type IconShape } from '../../ui/Icon';
import { radius } from '../../ui/theme';
import { ON_GENRE } from '../../ui/theme/colours';

const ICONS: Record<BuiltInGenre, IconShape> = {
  Cooking: ChefHat,
  Food: Utensils,
  Travel: Plane,
  Animals: PawPrint,
  Fashion: Shirt,
  Other: Bookmark,
};

export interface ShownGenre extends Genre {
  /** In the user's language. */
  label: string;
  icon: IconShape;
}

/** Every genre by id, in their order. */
export function useGenres(): ReadonlyMap<string | null, ShownGenre> {
  const language = useLanguage();
  const genres = useRead('listGenres');
  return useMemo(() => {
    const shown = (genre: Genre): ShownGenre => ({
      ...genre,
      label: genreName(genre, language),
      icon: genre.builtIn ? ICONS[genre.name as BuiltInGenre] : Star,
    });
    return new Map(genres?.map((genre) => [genre.id, shown(genre)]));
  }, [genres, language]);
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

export function GenreBadge({
  genre,
  size = 22,
}: {
  genre: Pick<ShownGenre, 'colour' | 'icon'>;
  size?: number;
}): ReactElement {
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: genre.colour }]}>
      <Icon shape={genre.icon} size={Math.round(size * 0.6)} colour={ON_GENRE} />
    </View>
  );
}

/** A chip for each genre, to put in a `ChipStrip` or `ChipWrap`. Pressing the chosen one clears the choice. */
export function GenreChips({
  value,
  onChange,
}: {
  value: string | null;
  onChange(id: string | null): void;
}): ReactElement[] {
  return [...useGenres().values()].map((genre) => (
    <Chip
      key={genre.id}
      label={genre.label}
      leading={<GenreBadge genre={genre} />}
      selected={genre.id === value}
      onPress={() => onChange(genre.id === value ? null : genre.id)}
    />
  ));
}
