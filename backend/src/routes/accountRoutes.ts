import { accountApi, authApi, businessApi, notificationApi, teamApi } from '@forecourt/contract'
import * as accountController from '@/controllers/accountController'
import * as authController from '@/controllers/authController'
import * as businessController from '@/controllers/businessController'
import * as notificationController from '@/controllers/notificationController'
import * as teamController from '@/controllers/teamController'
import { endpoint } from './endpoint'

export default [
  endpoint(authApi.signUp, authController.signUp, { rate: 'credentials' }),
  endpoint(authApi.signIn, authController.signIn, { rate: 'signIn' }),
  endpoint(authApi.acceptInvite, authController.acceptInvite, { rate: 'credentials' }),
  endpoint(authApi.forgot, authController.forgot, { rate: 'credentials' }),
  endpoint(authApi.reset, authController.reset, { rate: 'credentials' }),
  endpoint(authApi.refresh, authController.refresh, { rate: 'program' }),
  endpoint(authApi.signOut, authController.signOut, { rate: 'program' }),
  endpoint(accountApi.changePassword, accountController.changePassword, { slow: true }),
  endpoint(accountApi.changeEmail, accountController.changeEmail, { slow: true }),
  endpoint(accountApi.remove, accountController.remove, { slow: true }),
  endpoint(teamApi.list, teamController.list),
  endpoint(teamApi.me, teamController.me),
  endpoint(teamApi.changeMe, teamController.changeMe),
  endpoint(teamApi.change, teamController.change),
  endpoint(teamApi.remove, teamController.remove),
  endpoint(teamApi.invite, teamController.invite),
  endpoint(teamApi.invites, teamController.invites),
  endpoint(teamApi.withdrawInvite, teamController.withdrawInvite),
  endpoint(businessApi.read, businessController.read),
  endpoint(businessApi.change, businessController.change),
  endpoint(notificationApi.list, notificationController.list),
  endpoint(notificationApi.markRead, notificationController.markRead),
]
