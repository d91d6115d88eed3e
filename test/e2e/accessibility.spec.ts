import AxeBuilder from '@axe-core/playwright'

import { TOURS } from '../../dev/browser/tours'
import { expect, test } from './fixtures'

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } })

    for (const [name, tour] of Object.entries(TOURS)) {
      test(`axe finds no violation on the ${name} tour`, async ({
        app,
        page,
      }) => {
        test.slow()
        await tour(app, (scene) =>
          // Colours are only right once a sheet has faded in.
          expect(async () => {
            const { violations } = await new AxeBuilder({ page }).analyze()
            const found = violations.map(
              ({ id, nodes }) => `${id}: ${nodes[0].html}`,
            )
            expect(found, scene).toEqual([])
          }).toPass({ timeout: 8000 }),
        )
      })
    }
  })
}

test('a screen reader hears each state once, and only the locked weight', async ({
  app,
  page,
}) => {
  await app.setUp('demo')
  const status = page.getByRole('status').filter({ hasText: 'Step on' })
  await status.evaluate((region) => {
    window.heard = []
    const listen = () =>
      window.heard.push(region.textContent.replace(/^\W+/, ''))
    new MutationObserver(listen).observe(region, {
      subtree: true,
      childList: true,
      characterData: true,
    })
  })
  await app.startDemo('70')
  await app.text('Body composition read').waitFor()

  expect(await page.evaluate(() => window.heard)).toEqual([
    'Measuring…',
    'Locked70.0 kg',
  ])
})

test('with reduced motion, nothing on Measure keeps moving', async ({
  app,
  page,
}) => {
  const changesInASecond = () =>
    page.evaluate(async () => {
      let changes = 0
      new MutationObserver(() => changes++).observe(document.body, {
        subtree: true,
        attributes: true,
      })
      await new Promise((resolve) => setTimeout(resolve, 1000))
      return changes
    })
  await app.setUp('none')
  expect(await changesInASecond()).toBeGreaterThan(0)

  await page.emulateMedia({ reducedMotion: 'reduce' })
  await expect.poll(changesInASecond).toBe(0)
})
