import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { useOutboxStore } from '@/stores/outbox'
import { useSession } from '@/stores/session'

// Tabs share one storage: each takes in what another wrote, so that none overwrites unsent work or outlives a sign-out.
window.addEventListener('storage', ({ key }) => {
  for (const { persist } of [useOutboxStore, useSession]) {
    if (key === persist.getOptions().name) {
      void persist.rehydrate()
    }
  }
})

// An icon drawn before its font was asked for is drawn twice. Without the font, the app works on.
MaterialCommunityIcons.loadFont().catch(() => {})
