import { onlineManager } from '@tanstack/react-query'
import axios, { type AxiosError, type AxiosResponse, isCancel } from 'axios'
import axiosRetry, { exponentialDelay, isRetryableError } from 'axios-retry'
import { REQUEST_TIMEOUT } from '@/config/env.config'
import { setServerTime } from '@/stores/clock'
import { currentLanguage, serverUrl } from '@/stores/session'

/** The one axios instance. What it hears, or fails to, is how the app knows the server's time and whether it is online. */
export const http = axios.create({ timeout: REQUEST_TIMEOUT })

axiosRetry(http, {
  retries: 2,
  retryDelay: exponentialDelay,
  retryCondition: (error) =>
    error.config?.method === 'get' && !isCancel(error) && onlineManager.isOnline() && isRetryableError(error),
})

http.interceptors.request.use((request) => {
  request.baseURL = serverUrl()
  request.headers.set('Accept-Language', currentLanguage())
  return request
})

const hear = (response?: AxiosResponse): void => {
  const time: unknown = response?.headers['x-server-time']
  if (typeof time === 'string') {
    setServerTime(time)
  }
  onlineManager.setOnline(Boolean(response))
}

http.interceptors.response.use(
  (response) => {
    hear(response)
    return response
  },
  (error: AxiosError) => {
    if (error.code !== 'ERR_CANCELED') {
      hear(error.response)
    }
    throw error
  },
)
