import { blankLog } from '@/lib/healthLogs/form'
import { logSeries } from '@/lib/storage/logRows'
import { DAY_MS } from '@/lib/time/days'

import { addProfile, launch } from '../../../test/builders'
import { healthLogStore } from '../HealthLogStore'

async function withGlass() {
  const app = await launch()
  const store = healthLogStore(app).getState()
  const glass = await store.add({
    ...blankLog(await addProfile(app), 'water'),
    values: { ml: 250 },
  })
  const afterRelaunch = async () =>
    (await launch(app.services)).database.logs.load(logSeries(glass))
  return { store, glass, afterRelaunch }
}

test('an entry moved to another month is there once, even if a stale copy is edited or undone', async () => {
  const { store, glass, afterRelaunch } = await withGlass()
  const moved = await store.edit(glass, {
    ...glass,
    at: glass.at - 70 * DAY_MS,
  })

  await expect(store.edit(glass, glass)).rejects.toThrow(
    'This entry was deleted.',
  )
  await store.undoRemove(glass)
  expect(await afterRelaunch()).toEqual([moved])
})

test('a deleted entry stays deleted until it is undone', async () => {
  const { store, glass, afterRelaunch } = await withGlass()
  await store.remove(glass)
  expect(await afterRelaunch()).toEqual([])

  await store.undoRemove(glass)
  expect(await afterRelaunch()).toMatchObject([
    { id: glass.id, values: { ml: 250 } },
  ])
})
