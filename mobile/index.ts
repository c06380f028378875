import './config/polyfills'
import './config/device'
import { registerRootComponent } from 'expo'
import App from './App'

registerRootComponent(App)
