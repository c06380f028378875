import { Gesture, type PanGesture } from 'react-native-gesture-handler'

/**
 * The gesture that drags a photo along its strip. The strip scrolls only the way that the drag's speed points, and in
 * a browser a slow drag has a speed of zero. The distance since the last move then stands in for it.
 */
export const stripPan = (): PanGesture => {
  const pan = Gesture.Pan()
  const listen = pan.onUpdate.bind(pan)
  let lastX = 0
  pan.onUpdate = (listener) =>
    listen((move) => {
      const moved = move.absoluteX - lastX
      lastX = move.absoluteX
      listener({ ...move, velocityX: move.velocityX || moved })
    })
  return pan
}
