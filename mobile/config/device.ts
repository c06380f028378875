import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'

// Only the dealer's server matters, and it may be on a network with no internet: nothing else is pinged.
NetInfo.configure({ reachabilityShouldRun: () => false })
onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
)
// iOS is also "inactive" under a permission prompt or the control centre, where nothing is missed.
AppState.addEventListener('change', (state) => state !== 'inactive' && focusManager.setFocused(state === 'active'))
