import { createElement } from 'react'
import { AppRegistry } from 'react-native'

import { App } from '#src/app.jsx'
import { createPlatformServices } from '#src/platform/services.js'

import { name as appName } from './app.json'

const services = createPlatformServices()

function Root () {
  return createElement(App, { services })
}

AppRegistry.registerComponent(appName, () => Root)
