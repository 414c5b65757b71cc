import type { ItemFilter } from '../../core/library/filter';

export const ExportSheet: (props: {
  scope: { filter: ItemFilter } | { ids: string[] } | { planId: string };
  onClose(): void;
}) => null = () => null;
