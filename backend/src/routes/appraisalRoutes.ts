import { appraisalApi, tradeInApi } from '@forecourt/contract'
import * as appraisalController from '@/controllers/appraisalController'
import { endpoint } from './endpoint'

export default [
  endpoint(appraisalApi.list, appraisalController.list),
  endpoint(appraisalApi.create, appraisalController.create),
  endpoint(appraisalApi.read, appraisalController.read),
  endpoint(appraisalApi.change, appraisalController.change),
  endpoint(appraisalApi.submit, appraisalController.submit),
  endpoint(tradeInApi.list, appraisalController.tradeIns),
]
