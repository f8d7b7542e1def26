import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const DRAG_ACTIVATION_DISTANCE = 16;
const CLOSE_DISTANCE = 120;

export interface ZoomOptions {
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
  onClose(): void;
}

interface Zoom {
  gesture: ComposedGesture;
  scale: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
}

/** Pinch and double-tap zoom. A drag pans the zoomed image; otherwise, dragging down closes it. */
export function useZoomGesture(
  { width, height, isZoomed, onZoomChange, onClose }: ZoomOptions,
  aspectRatio: number,
): Zoom {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const imageWidth = Math.min(width, height * aspectRatio);

  /** Keeps the image's edges from moving inside the page. */
  function setTransform(newScale: number, x: number, y: number, isAnimated: boolean): void {
    'worklet';
    const maxX = Math.max(0, (imageWidth * newScale - width) / 2);
    const maxY = Math.max(0, ((imageWidth / aspectRatio) * newScale - height) / 2);
    const newX = clamp(x, -maxX, maxX);
    const newY = clamp(y, -maxY, maxY);
    scale.set(isAnimated ? withTiming(newScale) : newScale);
    offsetX.set(isAnimated ? withTiming(newX) : newX);
    offsetY.set(isAnimated ? withTiming(newY) : newY);
  }

  /** Keeps the part of the image at (`x`, `y`) under the finger. */
  function zoomAtPoint(newScale: number, x: number, y: number, isAnimated: boolean): void {
    'worklet';
    const ratio = newScale / scale.get();
    const newX = offsetX.get() * ratio + (x - width / 2) * (1 - ratio);
    const newY = offsetY.get() * ratio + (y - height / 2) * (1 - ratio);
    setTransform(newScale, newX, newY, isAnimated);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoomAtPoint(clamp(scale.get() * scaleChange, 1, MAX_SCALE), focalX, focalY, false);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, scale.get() > 1);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DRAG_ACTIVATION_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';
      zoomAtPoint(isZoomed ? 1 : DOUBLE_TAP_SCALE, x, y, true);
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      setTransform(scale.get(), offsetX.get() + changeX, offsetY.get() + changeY, false);
    },
  });
  const dragToClose = usePanGesture({
    enabled: !isZoomed,
    maxPointers: 1,
    activeOffsetY: DRAG_ACTIVATION_DISTANCE,
    failOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onUpdate: ({ translationY }) => {
      'worklet';
      offsetY.set(translationY);
    },
    onDeactivate: ({ translationY, canceled }) => {
      'worklet';
      if (!canceled && translationY > CLOSE_DISTANCE) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0));
    },
  });

  const gesture = useSimultaneousGestures(pinch, doubleTap, pan, dragToClose);
  return { gesture, scale, offsetX, offsetY };
}
