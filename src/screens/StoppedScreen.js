import { useTranslation } from 'react-i18next'
import MessageCard from '../components/MessageCard'
import Page from '../components/Page'

/** The data is not open. `reason` is 'unreadable', 'newer' or 'elsewhere'. */
export default function StoppedScreen({ reason, onRetry }) {
  const { t } = useTranslation()
  const isElsewhere = reason === 'elsewhere'
  return (
    <Page title={t('appName')}>
      <MessageCard
        icon={isElsewhere ? 'tab' : 'database-alert-outline'}
        message={t(isElsewhere ? 'stopped.elsewhere' : 'stopped.unreadable')}
        help={t(`stopped.help.${reason}`)}
        action={t(isElsewhere ? 'stopped.useHere' : 'common.retry')}
        onAction={onRetry}
      />
    </Page>
  )
}
