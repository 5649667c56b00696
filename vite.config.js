import babel from '@rolldown/plugin-babel'
import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'

// Libraries publish their browser builds as `.web.js` files. The app has none of its own.
const EXTENSIONS = ['.web.js', '.js', '.mjs', '.json']

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode !== 'production'), global: 'globalThis' }
  return {
    root: 'dev/preview',
    define,
    plugins: [react(), babel({ plugins: ['react-native-worklets/plugin'] })],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS
    },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: EXTENSIONS }, transform: { define } }
    },
    build: { outDir: '../../build/preview', emptyOutDir: true, chunkSizeWarningLimit: 4000 }
  }
})
