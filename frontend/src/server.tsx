import type { PageRenderer } from '@forecourt/contract'
import type { ReactElement } from 'react'
import { renderToStaticMarkup, renderToString } from 'react-dom/server'
import { StaticRouter } from 'react-router'
import App from '@/App'
import Head from '@/components/Head'
import { colors, FONT } from '@/config/theme'
import { siteOf } from '@/context/site'
import { word } from '@/lang/i18n'
import pages from '@/lang/pages'
import { scriptJson } from '@/utils/structuredData'

const writeDocument = (language: string, head: ReactElement, body: ReactElement): string =>
  `<!doctype html>${renderToStaticMarkup(
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
        {head}
        {FIRST_LOAD.styles.map((href) => (
          <link key={href} rel="stylesheet" href={href} />
        ))}
      </head>
      {body}
    </html>,
  )}`

/** A page of a storefront, with the content from which the browser takes it over. */
export const renderPage: PageRenderer['renderPage'] = (path, content) => {
  const site = siteOf(content)
  const basename = `/s/${site.store.slug}`
  const page = renderToString(
    <StaticRouter
      basename={basename}
      location={{ pathname: basename + path, search: `?${new URLSearchParams(content.search)}` }}
    >
      <App site={site} />
    </StaticRouter>,
  )
  const [entry, ...imported] = FIRST_LOAD.scripts
  return writeDocument(
    site.locale,
    <Head path={path} content={content} />,
    <body>
      <div id="site" dangerouslySetInnerHTML={{ __html: page }} />
      <script id="content" type="application/json" dangerouslySetInnerHTML={{ __html: scriptJson(content) }} />
      <script type="module" src={entry} />
      {imported.map((href) => (
        <link key={href} rel="modulepreload" href={href} />
      ))}
    </body>,
  )
}

/** The page for an address that names no dealer. */
export const renderNoStore: PageRenderer['renderNoStore'] = (language) =>
  writeDocument(
    language,
    <title>{word(language, pages.noStore)}</title>,
    <body
      style={{
        margin: '20vh 24px',
        fontFamily: FONT,
        textAlign: 'center',
        color: colors.text,
        background: colors.page,
      }}
    >
      <main>
        <h1>{word(language, pages.noStore)}</h1>
        <p>{word(language, pages.checkLink)}</p>
      </main>
    </body>,
  )
