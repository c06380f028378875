import { createTranslator, type PhraseKey, type PhraseValues } from '@forecourt/contract'
import { currentLanguage } from '@/stores/session'
import { catalogue } from './catalogue'
import account from './account'
import agenda from './agenda'
import appraisals from './appraisals'
import auth from './auth'
import channels from './channels'
import prices from './prices'
import chatbot from './chatbot'
import common from './common'
import conversations from './conversations'
import design from './design'
import followUps from './followUps'
import home from './home'
import leadFiles from './leadFiles'
import leads from './leads'
import metaFeed from './metaFeed'
import partnerships from './partnerships'
import planning from './planning'
import proposals from './proposals'
import report from './report'
import settings from './settings'
import spreadsheets from './spreadsheets'
import stock from './stock'
import stockFiles from './stockFiles'
import stockList from './stockList'
import stories from './stories'

const catalogue = {
  account,
  agenda,
  appraisals,
  auth,
  channels,
  prices,
  chatbot,
  common,
  conversations,
  design,
  followUps,
  home,
  leadFiles,
  leads,
  metaFeed,
  partnerships,
  planning,
  proposals,
  report,
  settings,
  spreadsheets,
  stock,
  stockFiles,
  stockList,
  stories,
}

export type TextKey = PhraseKey<typeof catalogue>

/** A phrase in a given language, for what customers read. */
export const translate = createTranslator(catalogue)

/** A phrase in the user's language. Call it while drawing, not at import, since the language can change. */
export const t = (key: TextKey, values?: PhraseValues): string => translate(currentLanguage(), key, values)
