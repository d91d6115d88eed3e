import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
  type Theme,
} from '@react-navigation/native'
import { type ReactNode, useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SheetHost } from '@/components/common/SheetHost'
import { Toasts } from '@/components/common/Toasts'
import { WhenReady } from '@/components/common/WhenReady'
import {
  WeighInDirector,
  type WeighInPlace,
} from '@/components/measure/WeighInDirector'
import { useApp, useSelect } from '@/hooks/useApp'
import { useColors, useScheme } from '@/hooks/useColors'
import { useForeground } from '@/hooks/useForeground'
import { entitlementStore } from '@/stores/EntitlementStore'
import { healthSyncStore } from '@/stores/HealthSyncStore'
import { profileStore } from '@/stores/ProfileStore'
import { settingsStore } from '@/stores/SettingsStore'

import { RootStack } from './RootStack'
import { Themed } from './Themed'

function placeIn(state: NavigationState | undefined): WeighInPlace {
  const [home, ...above] = state?.routes ?? []
  // Measure is the first tab.
  if (home?.name !== 'Home' || home.state?.index) return 'elsewhere'
  if (above.length === 0) return 'measure'
  return above.every(({ name }) => name === 'Report') ? 'report' : 'elsewhere'
}

function useNavigationTheme(): Theme {
  const { canvas: background, brand: primary } = useColors()
  const dark = useScheme() === 'dark'
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background, primary },
    }),
    [dark, background, primary],
  )
}

function Screens(): ReactNode {
  const { t } = useTranslation()
  const onboarded = useSelect(
    profileStore,
    (state) => state.profiles.length > 0,
  )
  const [place, setPlace] = useState<WeighInPlace>(
    onboarded ? 'measure' : 'elsewhere',
  )
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{ formatter: () => t('common.appName') }}
      onStateChange={(state) => setPlace(placeIn(state))}
    >
      <RootStack onboarded={onboarded} />
      <WhenReady>
        <WeighInDirector place={place} />
        <Toasts />
        <SheetHost />
        <Chores />
      </WhenReady>
    </NavigationContainer>
  )
}

/** What is done at launch, and on coming back to the app. */
function Chores(): null {
  const { app } = useApp()
  const foreground = useForeground()

  useEffect(() => {
    // Whatever stays is tried again at the next launch.
    app.services.files.clearLeftovers().catch(() => undefined)
  }, [app])

  useEffect(() => {
    if (!foreground) return
    void entitlementStore(app).getState().refresh()
    void healthSyncStore(app).getState().resume()
  }, [app, foreground])

  return null
}

/** The running app. */
export function Shell(): ReactNode {
  const theme = useSelect(settingsStore, (state) => state.theme)
  return (
    <Themed choice={theme}>
      <Screens />
    </Themed>
  )
}
