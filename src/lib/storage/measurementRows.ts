import { type Measurement, measurementSchema } from '@/lib/validators'

import { storedSchema } from './storedSchema'
import type { RowFormat } from './types'

const schema = storedSchema(measurementSchema)

// Positions in a row and in these lists are part of the stored format: only append.
const SOURCES = ['scale', 'manual', 'demo']
const BASES = ['impedance', 'estimated', 'reportedFat', 'weightOnly']
const SEXES = ['female', 'male']
const MODES = ['normal', 'athlete', 'pregnancy']
const FLAGS = [false, true]

export const measurementRows: RowFormat<Measurement> = {
  prefix: 'm',
  schema,
  seriesOf: (measurement) => measurement.profileId,
  timeOf: (measurement) => measurement.takenAt,

  toRow(measurement) {
    const { metrics } = measurement
    return [
      measurement.id,
      measurement.updatedAt,
      measurement.takenAt,
      measurement.utcOffsetMin,
      SOURCES.indexOf(measurement.source),
      measurement.weightKg,
      measurement.impedanceOhm,
      FLAGS.indexOf(measurement.placeholderImpedance),
      measurement.reportedFatPct,
      BASES.indexOf(measurement.basis),
      SEXES.indexOf(measurement.sex),
      measurement.heightCm,
      measurement.age,
      MODES.indexOf(measurement.mode),
      FLAGS.indexOf(measurement.syncedToHealth),
      metrics.bmi,
      metrics.bodyFatPct,
      metrics.muscleKg,
      metrics.skeletalMusclePct,
      metrics.boneKg,
      metrics.proteinPct,
      metrics.waterPct,
      metrics.subcutFatPct,
      metrics.visceralFat,
      metrics.bmrKcal,
      metrics.metabolicAge,
      metrics.fatFreeKg,
      metrics.idealWeightKg,
      metrics.bodyScore,
      metrics.bodyType,
    ]
  },

  fromRow: (row, profileId) =>
    schema.parse({
      profileId,
      id: row[0],
      updatedAt: row[1],
      takenAt: row[2],
      utcOffsetMin: row[3],
      source: SOURCES[row[4] as number],
      weightKg: row[5],
      impedanceOhm: row[6],
      placeholderImpedance: FLAGS[row[7] as number],
      reportedFatPct: row[8],
      basis: BASES[row[9] as number],
      sex: SEXES[row[10] as number],
      heightCm: row[11],
      age: row[12],
      mode: MODES[row[13] as number],
      syncedToHealth: FLAGS[row[14] as number],
      metrics: {
        bmi: row[15],
        bodyFatPct: row[16],
        muscleKg: row[17],
        skeletalMusclePct: row[18],
        boneKg: row[19],
        proteinPct: row[20],
        waterPct: row[21],
        subcutFatPct: row[22],
        visceralFat: row[23],
        bmrKcal: row[24],
        metabolicAge: row[25],
        fatFreeKg: row[26],
        idealWeightKg: row[27],
        bodyScore: row[28],
        bodyType: row[29],
      },
    }),
}
