import { useTranslation } from 'react-i18next'
import MessageCard from '../components/MessageCard'
import Page from '../components/Page'

export default function UnreadableScreen({ isNewer, onRetry }) {
  const { t } = useTranslation()
  return (
    <Page title={t('appName')}>
      <MessageCard
        icon='database-alert-outline'
        message={t('trouble.unreadable')}
        help={t(isNewer ? 'trouble.newerHelp' : 'trouble.unreadableHelp')}
        action={t('common.retry')}
        onAction={onRetry}
      />
    </Page>
  )
}
