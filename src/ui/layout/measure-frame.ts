import type { HostInstance } from 'react-native';

/** Edges in points, relative to the window. */
export type Frame = { left: number; right: number; top: number; bottom: number };

export function measureFrame(view: HostInstance): Frame {
  return view.getBoundingClientRect();
}
