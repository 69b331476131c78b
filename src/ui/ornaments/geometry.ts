export type Point = readonly [x: number, y: number];

/** SVG path commands and their points. There are no arcs, so moving the points moves the shape. */
export type Shape = readonly (string | Point)[];

export const mapPoints = (shape: Shape, to: (point: Point) => Point): Shape =>
  shape.map((part) => (typeof part === 'string' ? part : to(part)));

export const move = (shape: Shape, dx: number, dy: number): Shape => mapPoints(shape, ([x, y]) => [x + dx, y + dy]);

export const scale = (shape: Shape, sx: number, sy = sx): Shape => mapPoints(shape, ([x, y]) => [x * sx, y * sy]);

/** Clockwise, in whole turns. */
export function turn(shape: Shape, turns: number): Shape {
  const [sin, cos] = [Math.sin(turns * 2 * Math.PI), Math.cos(turns * 2 * Math.PI)];
  return mapPoints(shape, ([x, y]) => [x * cos - y * sin, x * sin + y * cos]);
}

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

/** Copies of a shape, evenly round the centre. */
export const around = (count: number, shape: Shape): Shape =>
  times(count, (index) => turn(shape, index / count)).flat();

export const mirrored = (shape: Shape): Shape => [...shape, ...scale(shape, -1, 1)];

/** The point at a distance from the centre, clockwise from the top. */
export const polar = (distance: number, turns: number): Point => [
  distance * Math.sin(turns * 2 * Math.PI),
  -distance * Math.cos(turns * 2 * Math.PI),
];

export const polygon = (points: readonly Point[]): Shape => ['M', ...points, 'Z'];

export const box = (x: number, y: number, width: number, height: number): Shape =>
  polygon([
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ]);

export const regular = (sides: number, radius: number): Shape =>
  polygon(times(sides, (index) => polar(radius, index / sides)));

/** The outline of the star drawn by joining every `skip`th of `points` points. */
export function star(points: number, skip: number, radius: number): Shape {
  const inner = (radius * Math.cos((Math.PI * skip) / points)) / Math.cos((Math.PI * (skip - 1)) / points);
  return polygon(times(points * 2, (index) => polar(index % 2 ? inner : radius, index / (points * 2))));
}

/** A shape from absolute path data whose points are written `x,y`. */
export const curve = (data: string): Shape =>
  data.split(' ').map((part) => (part.includes(',') ? (part.split(',').map(Number) as [number, number]) : part));

const UNIT_CIRCLE = 'M 0,-1 C .552,-1 1,-.552 1,0 1,.552 .552,1 0,1 -.552,1 -1,.552 -1,0 -1,-.552 -.552,-1 0,-1 Z';

export const ellipse = (rx: number, ry = rx): Shape => scale(curve(UNIT_CIRCLE), rx, ry);

const rounded = (value: number): number => Math.round(value * 100) / 100;

export const pathData = (shape: Shape): string =>
  shape.map((part) => (typeof part === 'string' ? part : `${rounded(part[0])} ${rounded(part[1])}`)).join(' ');
