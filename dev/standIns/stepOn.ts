import type { Stop } from '@/lib/scale/types'
import { round } from '@/utils/numbers'

const FRAME_MS = 200

/** What a display shows while someone steps on and finds their balance. */
export function settlingWeights(weightKg: number): number[] {
  const stepping = [0, 0.42, 0.86].map((share) => weightKg * share)
  const swaying = [0.7, -0.3, 0.1, 0, 0].map((offKg) => weightKg + offKg)
  return [...stepping, ...swaying].map((kg) => round(kg, 2))
}

/** Sends the first frame now, and the rest at a scale's pace. */
export function sendInTurn<Frame>(
  frames: readonly Frame[],
  send: (frame: Frame) => void,
): Stop {
  const timers = frames.map((frame, index) =>
    setTimeout(() => send(frame), index * FRAME_MS),
  )
  return () => timers.forEach((timer) => clearTimeout(timer))
}

export function repeatFor<Frame>(ms: number, frame: Frame): Frame[] {
  return Array.from({ length: ms / FRAME_MS }, () => frame)
}
