export { default as Frame } from './Frame'
export { default as TabNavigator } from './TabNavigator'
