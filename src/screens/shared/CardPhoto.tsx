import type { ComponentProps, ReactElement } from 'react';
import type { Card } from '../../core/library/cards';
import { hostOf } from '../../core/links/url';
import { useImageUri } from '../../queries/read';
import { Photo } from '../../ui/Photo';

interface Props extends Omit<ComponentProps<typeof Photo>, 'uri' | 'site'> {
  card: Pick<Card, 'url' | 'localThumbPath'>;
}

export function CardPhoto({ card, ...photo }: Props): ReactElement {
  return <Photo {...photo} uri={useImageUri(card.localThumbPath)} site={hostOf(card.url)} />;
}
