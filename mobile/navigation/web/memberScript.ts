// What the web build fetches before any screen but Sign in.
export { Screen } from '@/components/kit'
export { catalogue } from '@/lang/catalogue'
export { default as Frame } from '../Frame'
export { default as TabNavigator } from '../TabNavigator'
