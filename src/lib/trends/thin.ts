/**
 * At most about `most` of the items, in order. The first, the last, and the
 * lowest and highest of every stretch are kept, so no peak goes missing.
 */
export function thin<T>(
  items: readonly T[],
  most: number,
  valueOf: (item: T) => number,
): readonly T[] {
  if (items.length <= most) return items
  const values = items.map(valueOf)
  const stretch = Math.ceil(items.length / (most / 2 - 1))
  const kept = new Set([0, items.length - 1])
  for (let start = 0; start < items.length; start += stretch) {
    const part = values.slice(start, start + stretch)
    kept.add(start + part.indexOf(Math.min(...part)))
    kept.add(start + part.indexOf(Math.max(...part)))
  }
  return items.filter((_, index) => kept.has(index))
}
