import { Gesture, type PanGesture } from 'react-native-gesture-handler'

/** The gesture that drags a photo along its strip. */
export const stripPan = (): PanGesture => Gesture.Pan()
