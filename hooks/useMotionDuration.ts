import { useReducedMotion } from 'react-native-reanimated';

/** Returns `durationMs`, or 0 when the user has asked for reduced motion. */
export function useMotionDuration(durationMs: number): number {
  return useReducedMotion() ? 0 : durationMs;
}
