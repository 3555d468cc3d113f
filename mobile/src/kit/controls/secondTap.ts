import type { GestureResponderEvent } from 'react-native';

/** From one lift of the finger to the next: Android's 300 ms between two taps, and the second tap itself. */
const DOUBLE_TAP_MS = 450;
/** A thumb does not land twice on one point. */
const SAME_PLACE_DP = 32;

let last: { time: number; x: number; y: number; control: string | null } | undefined;

/**
 * Notes a tap, and tells whether it is the second half of a double tap that must do nothing, having been aimed at
 * what stood there before. `control` names what is tapped, as it is now: the same twice is meant twice. Null never is.
 */
export function isStrayTap(event: GestureResponderEvent | undefined, control: string | null): boolean {
  const touch: Partial<GestureResponderEvent['nativeEvent']> = event?.nativeEvent ?? {};
  const { pageX: x, pageY: y } = touch;
  // A keyboard or a screen reader presses at no place, which a browser gives as 0, 0.
  if (!event || !x || !y) return false;
  // When the finger lifted, not now: a slow phone is still busy with the first tap when the second comes.
  const time = touch.timestamp ?? event.timeStamp;
  const stray =
    last !== undefined &&
    Math.abs(time - last.time) < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < SAME_PLACE_DP &&
    (control === null || control !== last.control);
  last = { time, x, y, control: stray ? null : control };
  return stray;
}
