import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, type AnimatedStyle } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

interface Zoom {
  gesture: ComposedGesture;
  zoomStyle: AnimatedStyle<ViewStyle>;
  zoomBy: (factor: number) => void;
}

/** Pinch, drag and double-tap handling for content that fills a viewport of `width` by `height` points. */
export function useZoom(width: number, height: number): Zoom {
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function zoomBy(factor: number, deltaX = 0, deltaY = 0): void {
    'worklet';
    const current = transform.get();
    const scale = clamp(current.scale * factor, 1, MAX_SCALE);
    const overflow = (scale - 1) / 2;
    transform.set({
      scale,
      x: clamp(current.x + deltaX, -width * overflow, width * overflow),
      y: clamp(current.y + deltaY, -height * overflow, height * overflow),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => zoomBy(event.scaleChange)),
    Gesture.Pan().onChange((event) => zoomBy(1, event.changeX, event.changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => zoomBy(transform.get().scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE)),
  );

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return { gesture, zoomStyle, zoomBy };
}
