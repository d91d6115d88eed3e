import { chromium } from '@playwright/test'

import { findChromium, PHONE } from './chromium'
import { Driver } from './Driver'
import { serveExport } from './serveExport'
import { TOURS } from './tours'

// The README's pictures.
const SHOTS = [
  { tour: TOURS.weighingIn, colorScheme: 'light', scenes: ['confirm'] },
  {
    tour: TOURS.goalAndTrends,
    colorScheme: 'light',
    scenes: ['report', 'trends'],
  },
  { tour: TOURS.logs, colorScheme: 'dark', scenes: ['blood-pressure'] },
] as const

const ANIMATIONS_MS = 1000

async function main(): Promise<void> {
  const site = await serveExport()
  const browser = await chromium.launch({ executablePath: findChromium() })
  for (const { tour, colorScheme, scenes } of SHOTS) {
    const page = await browser.newPage({
      viewport: PHONE,
      deviceScaleFactor: 2,
      colorScheme,
    })
    await page.goto(site.url)
    await tour(new Driver(page), async (scene) => {
      if (!scenes.some((wanted) => wanted === scene)) return
      await page.waitForTimeout(ANIMATIONS_MS)
      await page
        .getByRole('main')
        .screenshot({ path: `docs/screenshots/${scene}.png` })
    })
  }
  await browser.close()
  site.stop()
}

void main()
