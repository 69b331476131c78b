export interface SliderProps {
  label: string;
  /** What a screen reader says for the value. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** Called all through a drag. */
  onSlide(value: number): void;
  onRelease?(value: number): void;
}
