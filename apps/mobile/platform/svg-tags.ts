// What the web build has in place of react-native-svg, since a browser draws SVG by itself.
export const Svg = 'svg';
export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
