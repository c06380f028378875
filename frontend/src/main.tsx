import '@fontsource/inter/400.css'
import '@fontsource/inter/600.css'
import { hydrateRoot } from 'react-dom/client'
import { BrowserRouter } from 'react-router'
import App from '@/App'
import { siteOf } from '@/context/site'
import * as MemoryService from '@/services/MemoryService'

const byId = (id: string): HTMLElement => document.getElementById(id) as HTMLElement

const site = siteOf(JSON.parse(byId('content').textContent))

// Kept for the visit, so that an enquiry made pages later still names the Story that brought it.
const story = new URLSearchParams(location.search).get('story')
if (story) {
  MemoryService.keep(site, 'story', story)
}

hydrateRoot(
  byId('site'),
  <BrowserRouter basename={`/s/${site.store.slug}`}>
    <App site={site} />
  </BrowserRouter>,
)
