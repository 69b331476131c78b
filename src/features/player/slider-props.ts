export interface SliderProps {
  label: string;
  /** What a screen reader says for the value. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  /** How far one swipe of a phone's screen reader moves it, if not by `step`. */
  stride?: number;
  /** Called all through a drag. */
  onSlide(value: number): void;
  onRelease?(value: number): void;
}
