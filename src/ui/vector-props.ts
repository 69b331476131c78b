/** An SVG element and its attributes. */
export type VectorShape = readonly [tag: 'path' | 'circle' | 'rect' | 'line', attributes: object];

export interface VectorProps {
  /** The view box is stretched to this size. */
  width: number;
  height: number;
  viewBox: string;
  shapes: readonly VectorShape[];
  /** How far it reaches beyond the room that it takes in the layout. */
  overhang?: { x: number; y: number };
  /** Takes no room, and lies under its later siblings. */
  backdrop?: boolean;
  mirrored?: boolean;
  testID?: string;
}
