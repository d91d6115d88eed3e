import * as SplashScreen from 'expo-splash-screen'
import { type ComponentType, type ReactNode, useEffect } from 'react'
import { I18nextProvider } from 'react-i18next'
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { AppContext } from '@/hooks/useApp'
import { i18n } from '@/lib/i18n'
import { createLaunchStore, type LaunchStore } from '@/stores/LaunchStore'
import type { Services } from '@/types/services'

import { LaunchFailure } from './LaunchFailure'
import { loadFonts } from './loadFonts'
import { Shell } from './Shell'

interface CreatedApp {
  /** For an entry point to register. */
  Root: ComponentType
  launch: LaunchStore
}

/** Storage and fonts start loading at once, before the first render. */
export function createApp(services: Services): CreatedApp {
  void SplashScreen.preventAutoHideAsync()
  const launch = createLaunchStore(services, loadFonts())

  function Root(): ReactNode {
    const { running, failure, restart, startAfresh } = useStore(launch)

    useEffect(() => {
      if (running || failure) SplashScreen.hide()
    }, [running, failure])

    return (
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {running && (
            <AppContext key={running.number} value={running}>
              <Shell />
            </AppContext>
          )}
          {failure && (
            <LaunchFailure
              message={failure}
              onRetry={restart}
              onStartAfresh={startAfresh}
            />
          )}
        </SafeAreaProvider>
      </I18nextProvider>
    )
  }

  return { Root, launch }
}
