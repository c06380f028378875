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
