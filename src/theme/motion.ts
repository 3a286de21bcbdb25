// Reanimated skips these animations when the system's reduced-motion setting is on.
export const FADE_DURATION_MS = 200;
export const SNAP_SPRING = { damping: 26, stiffness: 280, mass: 1 };
export const PRESS_SCALE = 0.98;
