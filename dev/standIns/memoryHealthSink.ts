import {
  HEALTH_METRICS,
  type HealthAccess,
  type HealthMetric,
  type HealthSink,
  type HealthValue,
} from '@/lib/healthSink/types'

interface Options {
  store?: HealthSink['store']
  /** What it holds to begin with, such as the values from before a reload. */
  values?: readonly HealthValue[]
  /** Called with everything it holds, after each change. */
  onChange?: (values: readonly HealthValue[]) => void
}

export interface MemoryHealthSink extends HealthSink {
  values: readonly HealthValue[]
  /** May be set at any time. 'failing' grants access, and then rejects every write and removal. */
  mode: HealthAccess | 'failing'
  /** Runs before each write and removal. Throwing makes it fail, and a promise delays it. */
  beforeChange?: (metric: HealthMetric) => void | Promise<void>
}

export function createMemoryHealthSink({
  store = 'healthConnect',
  values = [],
  onChange,
}: Options = {}): MemoryHealthSink {
  const replaces = store === 'healthConnect'

  function find(id: string, metric: HealthMetric): HealthValue | undefined {
    return sink.values.find(
      (held) => held.measurementId === id && held.metric === metric,
    )
  }

  async function change(
    metric: HealthMetric,
    next: () => readonly HealthValue[],
  ): Promise<'done' | 'denied'> {
    await sink.beforeChange?.(metric)
    if (sink.mode === 'denied') return 'denied'
    if (sink.mode !== 'granted') throw new Error(`Health store: ${sink.mode}`)
    sink.values = next()
    onChange?.(sink.values)
    return 'done'
  }

  const remove: HealthSink['remove'] = (id, metric) =>
    change(metric, () => {
      const old = find(id, metric)
      if (!old) throw new Error('Health store: no such record')
      return sink.values.filter((held) => held !== old)
    })

  const sink: MemoryHealthSink = {
    store,
    metrics: replaces ? ['weightKg', 'bodyFatPct'] : HEALTH_METRICS,
    values,
    mode: 'granted',
    requestAccess: async () =>
      sink.mode === 'failing' ? 'granted' : sink.mode,
    remove: replaces ? remove : undefined,

    write: (value) =>
      change(value.metric, () => {
        const old = replaces && find(value.measurementId, value.metric)
        if (old && old.version >= value.version) return sink.values
        return [...sink.values.filter((held) => held !== old), value]
      }),
  }
  return sink
}
