import { createSerial } from '@/utils/serial'

import type { Characteristic, Radio, Uuid } from './types'

// Nothing reports that a subscription is ready.
const SUBSCRIBE_MS = 500
const BOND_MS = 30_000
const BOND_RETRY_MS = 1000
// An access that takes this long is waiting for the pairing dialog.
const SLOW_ACCESS_MS = 3000

/** The device wants the phone to pair with it first. */
export class BondError extends Error {}

class ClosedError extends Error {}

type Target = Characteristic | undefined

/**
 * A connection as a protocol sees it: one write at a time, with time allowed
 * for pairing. Every promise rejects once the link closes or pairing fails.
 */
export interface Link {
  name: string
  characteristics: Characteristic[]
  find: (uuid: Uuid, service?: Uuid) => Target
  /** False if the device lacks the characteristic or refuses. */
  write: (to: Target, bytes: number[]) => Promise<boolean>
  subscribe: (
    to: Target,
    onValue: (bytes: Uint8Array) => void,
  ) => Promise<boolean>
  pause: (ms: number) => Promise<void>
  /** A timer that ends with the link. */
  after: (ms: number, run: () => void) => () => void
  isOpen: () => boolean
  closed: Promise<void>
  close: () => void
}

export async function openLink(
  radio: Radio,
  { deviceId, name }: { deviceId: string; name: string },
  onBonding: (bonding: boolean) => void = () => undefined,
): Promise<Link> {
  const timers = new Set<ReturnType<typeof setTimeout>>()
  const inTurn = createSerial()
  let isOpen = true
  let end = (): void => undefined
  const closed = new Promise<void>((resolve) => {
    end = () => {
      isOpen = false
      timers.forEach((timer) => clearTimeout(timer))
      resolve()
    }
  })
  const connection = await radio.connect(deviceId, end)

  function close(): void {
    if (isOpen) connection.close()
    end()
  }

  function after(ms: number, run: () => void): () => void {
    const timer = setTimeout(run, ms)
    if (isOpen) timers.add(timer)
    else clearTimeout(timer)
    return () => clearTimeout(timer)
  }

  function whileOpen(step: Promise<void>): Promise<void> {
    const interrupted = closed.then(() => Promise.reject(new ClosedError()))
    return Promise.race([step, interrupted])
  }

  function pause(ms: number): Promise<void> {
    return whileOpen(new Promise((resolve) => after(ms, resolve)))
  }

  /** No call pairs: the system prompts at the first protected access, which is then tried again. */
  async function access(attempt: () => Promise<void>): Promise<boolean> {
    const deadline = Date.now() + BOND_MS
    let bonding = false
    const showBonding = (): void => onBonding((bonding = true))
    const cancelSlow = after(SLOW_ACCESS_MS, showBonding)
    while (Date.now() < deadline) {
      if (!isOpen) throw new ClosedError()
      const timedOut = pause(deadline - Date.now()).then(() => new BondError())
      const failure = await Promise.race([
        attempt().catch((error: Error) => error),
        timedOut,
      ])
      if (failure instanceof BondError) {
        showBonding()
        await pause(BOND_RETRY_MS)
        continue
      }
      cancelSlow()
      if (!isOpen) throw new ClosedError()
      if (bonding) onBonding(false)
      return !failure
    }
    throw new BondError()
  }

  function subscribe(
    to: Characteristic,
    onValue: (bytes: Uint8Array) => void,
  ): Promise<void> {
    return new Promise((resolve, reject) => {
      let ready = false
      after(SUBSCRIBE_MS, () => {
        ready = true
        resolve()
      })
      // A subscription that dies later would leave a link that hears nothing.
      connection.subscribe(to, onValue, (error) =>
        ready ? close() : reject(error),
      )
    })
  }

  return {
    name,
    characteristics: connection.characteristics,
    find: (uuid, service) =>
      connection.characteristics.find(
        (each) => each.uuid === uuid && (!service || each.service === service),
      ),
    write: async (to, bytes) =>
      to !== undefined &&
      inTurn(() => access(() => connection.write(to, Uint8Array.from(bytes)))),
    subscribe: async (to, onValue) =>
      to !== undefined && access(() => subscribe(to, onValue)),
    pause,
    after,
    isOpen: () => isOpen,
    closed,
    close,
  }
}
