import type { Card } from '../../core/library/cards';

export const FindingsOffer: (props: { card: Card }) => null = () => null;
