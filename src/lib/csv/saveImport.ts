import { profileIn } from '@/lib/measurements/changes'
import {
  bodyAt,
  composeMeasurement,
  manualReading,
} from '@/lib/measurements/compose'
import type { Database } from '@/lib/storage/database'
import type { Measurement, Profile } from '@/lib/validators'
import { type OnProgress, stretch } from '@/utils/pacer'

import { recogniser } from './duplicates'
import { forEachPaced } from './paced'
import type { ImportPlan } from './planImport'
import type { FileRow } from './types'

/** How far the progress bar is when the records are ready and writing starts. */
const STAGED = 0.7

function measurementOf(id: string, owner: Profile, row: FileRow): Measurement {
  const reading = manualReading(row)
  const body = bodyAt(owner, reading)
  // Pregnancy mode would hide a body fat that the file gives.
  if (body.mode === 'pregnancy' && row.reportedFatPct !== null) {
    body.mode = 'normal'
  }
  return composeMeasurement(id, owner, reading, body)
}

/** Saves all of a plan or none of it. The health store is owed nothing: the other app wrote there. */
export function saveImport(
  database: Database,
  { shares, preview }: ImportPlan,
  newId: () => string,
  onProgress: OnProgress,
): Promise<Measurement[]> {
  return database.write(
    async (transaction) => {
      const saved: Measurement[] = []
      const report = (): void =>
        onProgress((STAGED * saved.length) / preview.count)
      await forEachPaced(shares, async ({ profileId, stored, rows }) => {
        const owner = profileIn(transaction, profileId)
        // Weigh-ins may have arrived while the preview was open.
        const current = await database.measurements.load(profileId)
        const isStored = await recogniser(current === stored ? [] : current)
        async function save(row: FileRow): Promise<void> {
          if (isStored(row)) return
          const measurement = measurementOf(newId(), owner, row)
          saved.push(await transaction.measurements.save(measurement))
        }
        await forEachPaced(rows, save, report)
      })
      return saved
    },
    stretch(onProgress, STAGED, 1),
  )
}

export function undoImport(
  database: Database,
  saved: readonly Measurement[],
  onProgress: OnProgress,
): Promise<void> {
  return database.write(
    ({ measurements }) =>
      forEachPaced(saved, measurements.remove, stretch(onProgress, 0, STAGED)),
    stretch(onProgress, STAGED, 1),
  )
}
