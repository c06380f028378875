import { BACKUP_DAYS, LANGUAGES } from '@forecourt/rules'
import escapeHtml from 'escape-html'
import type { RequestHandler } from 'express'
import { settings } from '@/config/env.config'
import { word } from '@/lang/i18n'
import { languageOf } from '@/middlewares/identify'

const PARAGRAPHS = ['operator', 'team', 'customers', 'sharing', 'deleting', 'backups'] as const

/** The operator's own privacy policy, or else a page that says what this server stores. */
export const page: RequestHandler = (request, response) => {
  if (settings.PRIVACY_URL) {
    response.redirect(settings.PRIVACY_URL)
    return
  }
  const language = LANGUAGES.find((known) => known === request.query.language) ?? languageOf(request) ?? 'en'
  const values = { host: new URL(settings.PUBLIC_URL).host, days: BACKUP_DAYS }
  const text = (name: 'title' | (typeof PARAGRAPHS)[number]): string =>
    escapeHtml(word({ language }, { key: `privacy.${name}`, values }))

  response.vary('Accept-Language').type('html').send(`<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${text('title')}</title>
<body style="font: 17px/1.5 system-ui, sans-serif; max-width: 40em; margin: auto; padding: 1em">
<main>
<h1>${text('title')}</h1>
${PARAGRAPHS.map((name) => `<p>${text(name)}</p>`).join('\n')}
</main>`)
}
