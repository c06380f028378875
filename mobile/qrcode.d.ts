// The two steps that react-native-qrcode-svg's component is made of. They ship without types.
declare module 'react-native-qrcode-svg/src/genMatrix' {
  export default function genMatrix(value: string, errorCorrection: 'L' | 'M' | 'Q' | 'H'): number[][]
}

declare module 'react-native-qrcode-svg/src/transformMatrixIntoPath' {
  export default function transformMatrixIntoPath(matrix: number[][], size: number): { path: string; cellSize: number }
}
