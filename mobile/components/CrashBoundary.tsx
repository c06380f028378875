import { Component, type ReactNode } from 'react'
import { t } from '@/lang/i18n'
import AnyScreen from '@/navigation/AnyScreen'
import { reportCrash } from '@/utils/crashReports'
import { EmptyState } from './kit'

/** Keeps one screen's crash from taking the app down with it. React has no hook for this. */
class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false }

  static getDerivedStateFromError = (): { crashed: boolean } => ({ crashed: true })

  override componentDidCatch = reportCrash

  override render(): ReactNode {
    const retry = { label: t('common.retry'), onPress: () => this.setState({ crashed: false }) }
    return this.state.crashed ? (
      <AnyScreen title={t('common.loadFailed')}>
        <EmptyState icon="alert-circle-outline" title={t('common.unexpected')} action={retry} />
      </AnyScreen>
    ) : (
      this.props.children
    )
  }
}

export default CrashBoundary
