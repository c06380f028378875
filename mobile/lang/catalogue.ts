import account from './account'
import ads from './ads'
import agenda from './agenda'
import answers from './answers'
import appraisals from './appraisals'
import auth from './auth'
import channels from './channels'
import chatbot from './chatbot'
import common from './common'
import conversations from './conversations'
import design from './design'
import followUps from './followUps'
import home from './home'
import intake from './intake'
import leadFiles from './leadFiles'
import leads from './leads'
import metaFeed from './metaFeed'
import partnerships from './partnerships'
import planning from './planning'
import prices from './prices'
import proposals from './proposals'
import rates from './rates'
import report from './report'
import reservations from './reservations'
import settings from './settings'
import spreadsheets from './spreadsheets'
import stock from './stock'
import stockFiles from './stockFiles'
import stockList from './stockList'
import stories from './stories'
import teamwork from './teamwork'
import wanted from './wanted'

/** Every area's texts. */
export const catalogue = {
  account,
  ads,
  agenda,
  answers,
  appraisals,
  auth,
  channels,
  chatbot,
  common,
  conversations,
  design,
  followUps,
  home,
  intake,
  leadFiles,
  leads,
  metaFeed,
  partnerships,
  planning,
  prices,
  proposals,
  rates,
  report,
  reservations,
  settings,
  spreadsheets,
  stock,
  stockFiles,
  stockList,
  stories,
  teamwork,
  wanted,
}
