import { Component } from 'react'
import i18n from '../i18n'
import MessageCard from './MessageCard'
import Page from './Page'

/** Shows a way back in place of a screen that failed to draw. `children` is called with the number of failures. */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false, failures: 0 }

  static getDerivedStateFromError = () => ({ hasFailed: true })

  recover = () => this.setState(({ failures }) => ({ hasFailed: false, failures: failures + 1 }))

  render() {
    const { t } = i18n
    if (!this.state.hasFailed) return this.props.children(this.state.failures)
    return (
      <Page title={t('appName')}>
        <MessageCard
          icon='alert-circle-outline'
          message={t('trouble.crashed')}
          help={t('trouble.crashedHelp')}
          action={t('trouble.backToActive')}
          onAction={this.recover}
        />
      </Page>
    )
  }
}
