import assert from 'node:assert/strict'

import { install } from '@sinonjs/fake-timers'
import fc from 'fast-check'

import { MINUTE_MS } from '@/lib/time/days'
import { openApp } from '@/stores/openApp'

import { breakDisk, DISK_FAULTS, type DiskFault } from '../standIns/diskFaults'
import { ACTIONS, type Choices } from './household/actions'
import { checkDisk, checkRunningApp } from './household/checks'
import { createWorld, type Phone, type World } from './household/world'

interface Step extends Choices {
  phone: 0 | 1
  action: keyof typeof ACTIONS
  fault: DiskFault | null
  atWrite: number
  then: 'carryOn' | 'restart' | 'reinstall'
}

function weighted<T extends string>(
  weights: Record<T, number>,
): fc.Arbitrary<T> {
  return fc.oneof(
    ...Object.entries<number>(weights).map(([name, weight]) => ({
      arbitrary: fc.constant(name as T),
      weight,
    })),
  )
}

function mostly(
  usual: fc.Arbitrary<number>,
  weight: number,
  rare: fc.Arbitrary<number>,
): fc.Arbitrary<number> {
  return fc.oneof({ arbitrary: usual, weight }, { arbitrary: rare, weight: 1 })
}

const step = fc.record<Step>({
  phone: fc.constantFrom(0, 1),
  action: weighted({
    weighIn: 6,
    edit: 4,
    move: 4,
    delete: 4,
    undo: 4,
    import: 2,
    backUp: 5,
    restore: 4,
    addProfile: 1,
    deleteProfile: 1,
  }),
  fault: fc.option(fc.constantFrom(...DISK_FAULTS), { freq: 2 }),
  atWrite: mostly(fc.nat(3), 6, fc.nat(120)),
  then: weighted({ carryOn: 30, restart: 8, reinstall: 1 }),
  person: fc.nat(5),
  record: fc.nat(20),
  daysAgo: fc.nat(100),
  weightKg: fc.integer({ min: 50, max: 90 }),
  // A rare import is long enough to be committed as a new generation.
  rowCount: mostly(fc.integer({ min: 1, max: 45 }), 60, fc.constant(1700)),
  bringBack: fc.boolean(),
})

/** Both phones start with the same two people and a weigh-in, so that their changes collide. */
const OPENING = [
  [0, 'addProfile'],
  [0, 'addProfile'],
  [0, 'weighIn'],
  [0, 'backUp'],
  [1, 'restore'],
] as const

const steps = fc
  .tuple(step, fc.array(step, { maxLength: 40, size: 'max' }))
  .map(([choices, rest]) => [
    ...OPENING.map(([phone, action]): Step => ({
      ...choices,
      phone,
      action,
      fault: null,
      then: 'carryOn',
    })),
    ...rest,
  ])

async function perform(phone: Phone, step: Step, world: World): Promise<void> {
  const plan = await ACTIONS[step.action](phone, step, world)
  if (!plan) return
  const mend =
    step.fault && breakDisk(phone.services.keyValue, step.fault, step.atWrite)
  const succeeded = await plan.run()
  assert.ok(mend?.() || succeeded, `${step.action} failed on a sound disk`)
  if (succeeded) Object.assign(phone, { acknowledged: plan.after, inDoubt: [] })
  else phone.inDoubt.push(plan.after)
}

/** Two phones on one account, with kills and disk faults at random writes, always match the model. */
export const property = fc.asyncProperty(steps, async (sequence) => {
  const clock = install({ now: Date.UTC(2026, 5, 15), toFake: ['Date'] })
  try {
    const world = createWorld()
    const phones: [Phone, Phone] = [
      await world.newPhone(),
      await world.newPhone(),
    ]
    for (const step of sequence) {
      // Far enough apart that an import takes no row for a duplicate.
      clock.tick(2 * MINUTE_MS)
      const phone = phones[step.phone]
      await perform(phone, step, world)
      checkRunningApp(phone)
      const onDisk = await checkDisk(phone)
      if (step.then === 'reinstall') phones[step.phone] = await world.newPhone()
      else if (step.then === 'restart' || step.fault === 'killed') {
        phone.app.close()
        const app = await openApp(phone.services)
        Object.assign(phone, { app, acknowledged: onDisk, inDoubt: [] })
        checkRunningApp(phone)
      }
    }
  } finally {
    clock.uninstall()
  }
})
