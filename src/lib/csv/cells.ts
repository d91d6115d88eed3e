const QUOTED_LENGTH = 40
const BLANK = /^([-–—\s"]*|null|nan|none|n\/?a)$/i
const YES = /^\s*(1|yes|true|wahr|vrai|verdadero|vero|waar)\s*$/i

/** Lower case, without accents, full-width forms or special spaces. */
export function fold(text: string): string {
  const plain = /[^ -~]/.test(text)
    ? text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f\u200b-\u200f]/g, '')
        .replace(/ı/g, 'i')
        .normalize('NFC')
    : text
  return plain.toLowerCase().trim()
}

/** Folded and without spaces or punctuation, so that `Body Fat`, `BODY_FAT` and `bodyFat` are one word. */
export function squash(text: string): string {
  return fold(text).replace(/[^a-z\d\u00c0-\u1fff\u3040-\uffff]/g, '')
}

/** Empty, or one of the ways that apps write "not measured". */
export function isBlank(cell: string): boolean {
  return BLANK.test(cell)
}

/** A spreadsheet saves `true` in its own language. */
export function isYes(cell: string): boolean {
  return YES.test(cell)
}

/** A cell, short enough to quote in a message. */
export function excerpt(cell: string): string {
  const text = cell.trim()
  return text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text
}

export interface Meaning<Key> {
  key: Key
  /** The word's place in its list. */
  rank: number
}

/** Looks squashed words up in a table of comma-separated lists, which it indexes on first use. */
export function dictionary<Key extends string>(
  table: Record<Key, string>,
): (word: string) => Meaning<Key> | undefined {
  let meanings: Map<string, Meaning<Key>> | undefined
  return (word) => {
    meanings ??= new Map(
      (Object.keys(table) as Key[]).flatMap((key) =>
        table[key]
          .split(',')
          .map((each, rank) => [squash(each), { key, rank }] as const),
      ),
    )
    return meanings.get(word)
  }
}
