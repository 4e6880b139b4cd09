import { router, type ErrorBoundaryProps } from 'expo-router'
import { hideAsync } from 'expo-splash-screen'
import { useEffect, type PropsWithChildren, type ReactElement } from 'react'
import { ScrollView } from 'react-native'
import { EmptyState } from '@/components/data/empty-state'
import { Button } from '@/components/ui/button'
import { ThemeRoot } from '@/lib/theme/theme'

function CenteredPage({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      className="bg-background"
      contentContainerClassName="grow justify-center px-4 py-16"
    >
      {children}
    </ScrollView>
  )
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => void hideAsync(), [])
  return (
    <ThemeRoot>
      <CenteredPage>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title="Something went wrong"
          message="Your draft and unsent entries are still on this phone."
        >
          <Button label="Try again" onPress={retry} />
        </EmptyState>
      </CenteredPage>
    </ThemeRoot>
  )
}

export function NotFoundScreen(): ReactElement {
  return (
    <CenteredPage>
      <EmptyState
        icon="compass-outline"
        title="This link leads nowhere"
        message="It may be old or incomplete."
      >
        <Button label="Go to Scopebook" onPress={() => router.replace('/')} />
      </EmptyState>
    </CenteredPage>
  )
}
