export interface InkProps {
  /** The paths' view box is stretched to fill it. */
  frame: Record<'left' | 'top' | 'width' | 'height', number> & { position: 'absolute'; pointerEvents: 'none' };
  viewBox: string;
  paths: readonly [color: string, data: string][];
}
