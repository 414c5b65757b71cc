/**
 * What the browser's bundle has in place of react-native-svg: the elements themselves. That library's web version
 * makes a component of every stroke, which is much of the cost of drawing a card or a marker.
 */
export const Svg = 'svg';
export const G = 'g';
export const Path = 'path';
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const Rect = 'rect';
export const Line = 'line';
export const Polyline = 'polyline';
export const Polygon = 'polygon';

export default Svg;
