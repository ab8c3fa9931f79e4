import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type MeasuredSize = { width: number; height: number; onLayout: (event: LayoutChangeEvent) => void };

/** The size is 0 × 0 until the view that receives `onLayout` has been laid out. */
export function useMeasuredSize(): MeasuredSize {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return { width, height, onLayout: (event) => setSize(event.nativeEvent.layout) };
}
