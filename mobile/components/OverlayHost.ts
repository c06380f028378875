import { Portal } from 'react-native-paper'

/** Where sheets are drawn, over the screens. */
const OverlayHost = Portal.Host

export default OverlayHost
