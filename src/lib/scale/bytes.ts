/** Reads past the end give 0, so that a decoder checks the length once and never throws. */
export function uint8(bytes: Uint8Array, at: number): number {
  return bytes[at] ?? 0
}

export function uint16BE(bytes: Uint8Array, at: number): number {
  return (uint8(bytes, at) << 8) | uint8(bytes, at + 1)
}

export function uint16LE(bytes: Uint8Array, at: number): number {
  return uint8(bytes, at) | (uint8(bytes, at + 1) << 8)
}

export function bytesLE(value: number, length: number): number[] {
  return Array.from({ length }, (_, index) => (value >>> (8 * index)) & 0xff)
}

export function hasBit(value: number, bit: number): boolean {
  return (value & (1 << bit)) !== 0
}

export function startsWith(bytes: Uint8Array, prefix: number[]): boolean {
  return prefix.every((byte, at) => bytes[at] === byte)
}

export function xorOf(bytes: Iterable<number>): number {
  return [...bytes].reduce((result, byte) => result ^ byte, 0)
}

export function toHex(bytes: Iterable<number>): string {
  return [...bytes].map((byte) => byte.toString(16).padStart(2, '0')).join('')
}
