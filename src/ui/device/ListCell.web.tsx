import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

/** index.html finds a cell's parent by this mark, and gives it the `reading-flow` that `reading-order` needs. */
const MARK = { dataSet: { listCell: '' } };

/** A list recycles its cells, so their order in the page is not what is seen. This gives the keyboard the seen one. */
export function ListCell({ index, style, ...props }: ViewProps & { index: number }): ReactElement {
  return <View {...props} {...MARK} style={[style, { readingOrder: String(index) } as ViewStyle]} />;
}
