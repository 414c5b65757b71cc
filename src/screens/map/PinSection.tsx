import type { ItemDetail } from '../../core/commands/items/browse';

export const PinSection: (props: { item: ItemDetail }) => null = () => null;
