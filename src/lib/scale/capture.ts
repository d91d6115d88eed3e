import { z } from 'zod'

import { MODES, SEXES } from '@/lib/validators'

export const CAPTURE_FORMAT = 1

const atMs = z.number().min(0)
const hex = z.string().regex(/^([\da-f]{2})*$/i)

/** What a device sent, and when: written by "My scale isn't working" and read by the replay command. */
export const captureSchema = z.object({
  format: z.literal(CAPTURE_FORMAT).optional(),
  /** The phone's local time at `atMs` 0. */
  startedAt: z.iso.datetime({ local: true, offset: true }),
  device: z.object({
    name: z.string().nullish(),
    /** Characteristics by service, for a device that is connected to. */
    services: z.record(z.string(), z.array(z.string())).optional(),
  }),
  /** Who to replay it for. The app never writes this. */
  person: z
    .object({
      sex: z.enum(SEXES),
      age: z.int().min(0),
      heightCm: z.number().positive(),
      mode: z.enum(MODES),
    })
    .partial()
    .optional(),
  frames: z.array(
    z.discriminatedUnion('via', [
      z.object({ atMs, via: z.literal('manufacturerData'), hex }),
      z.object({
        atMs,
        via: z.enum(['serviceData', 'characteristic']),
        uuid: z.string(),
        hex,
      }),
    ]),
  ),
})

export type Capture = z.infer<typeof captureSchema>
export type CaptureFrame = Capture['frames'][number]
