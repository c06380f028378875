import { onlineManager } from '@tanstack/react-query'
import axios, { type AxiosError, type AxiosResponse, type InternalAxiosRequestConfig, isCancel } from 'axios'
import axiosRetry, { exponentialDelay, isRetryableError } from 'axios-retry'
import { REQUEST_TIMEOUT } from '@/config/env.config'
import { setServerTime } from '@/stores/clock'
import { currentLanguage, serverUrl } from '@/stores/session'

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    /** Counts up with each request that starts. */
    serial?: number
  }
}

/** The one axios instance. Its answers and failures tell the app the server's time and whether it is online. */
export const http = axios.create({ timeout: REQUEST_TIMEOUT, transitional: { clarifyTimeoutError: true } })

axiosRetry(http, {
  retries: 2,
  retryDelay: exponentialDelay,
  retryCondition: (error) =>
    error.config?.method === 'get' && !isCancel(error) && onlineManager.isOnline() && isRetryableError(error),
})

let lastStarted = 0
/** Requests up to this serial began before the app last learned whether it is online, so their outcome is ignored. */
let lastOutdated = 0

onlineManager.subscribe(() => {
  lastOutdated = lastStarted
})

http.interceptors.request.use((request) => {
  request.serial = ++lastStarted
  request.baseURL = serverUrl()
  request.headers.set('Accept-Language', currentLanguage())
  return request
})

const noteOutcome = (request: InternalAxiosRequestConfig | undefined, response?: AxiosResponse): void => {
  const time: unknown = response?.headers['x-server-time']
  if (typeof time === 'string') {
    setServerTime(time)
  }
  const serial = request?.serial ?? 0
  if (serial > lastOutdated) {
    lastOutdated = serial
    onlineManager.setOnline(Boolean(response))
  }
}

http.interceptors.response.use(
  (response) => {
    noteOutcome(response.config, response)
    return response
  },
  (error: AxiosError) => {
    if (error.code !== 'ERR_CANCELED') {
      noteOutcome(error.config, error.response)
    }
    throw error
  },
)
