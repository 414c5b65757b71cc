import type { ComponentProps, ReactElement } from 'react';
import type { Card } from '../../core/library/cards';
import { isMapLink } from '../../core/links/map/read';
import { hostOf } from '../../core/links/url';
import { useImageUri } from '../../queries/read';
import { Photo } from '../../ui/Photo';

interface Props extends Omit<ComponentProps<typeof Photo>, 'uri' | 'site'> {
  card: Pick<Card, 'url' | 'title' | 'localThumbPath'>;
}

export function CardPhoto({ card, ...photo }: Props): ReactElement {
  // A library of imported pins would otherwise be a wall of one letter.
  const site = !card.localThumbPath && isMapLink(card.url) ? card.title : hostOf(card.url);
  return <Photo {...photo} uri={useImageUri(card.localThumbPath)} site={site} />;
}
