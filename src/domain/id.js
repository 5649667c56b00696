// The package's default export loses `v4` under Vite's CommonJS interop.
import { v4 } from 'react-native-uuid/dist/v4.js'

export function createId () {
  return v4()
}
