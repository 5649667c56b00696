import { Component } from 'react'

import { ErrorPage } from './error-page.jsx'

/** A class, because React has no hook for catching render errors. */
export class ErrorBoundary extends Component {
  state = { hasError: false }

  static getDerivedStateFromError () {
    return { hasError: true }
  }

  render () {
    if (!this.state.hasError) return this.props.children
    return (
      <ErrorPage
        title='Something went wrong'
        message='That screen could not be shown. Everything you saved is still on this phone.'
        onRetry={() => this.setState({ hasError: false })}
      />
    )
  }
}
