import type { Day } from '../../core/model';

export const DateRow: (props: { label: string; value: Day | null; onChange(day: Day | null): void }) => null = () =>
  null;
