import { ShownError } from '@/lib/errors'
import type { PickedFile } from '@/lib/files/types'
import { t } from '@/lib/i18n'

const MAX_MB = 50

const ZIP = [0x50, 0x4b, 0x03, 0x04]
const GZIP = [0x1f, 0x8b]
const EXCEL_97 = [0xd0, 0xcf, 0x11, 0xe0]
/** A modern workbook is a zip whose first entries have these names. */
const WORKBOOK_PART =
  /\[Content_Types]|_rels\/|docProps\/|xl\/|opendocument|\.iwa/

/** Goes by content, since some apps name a workbook `.csv`. */
function refuseOtherFormats(bytes: Uint8Array): void {
  const startsWith = (mark: number[]): boolean =>
    mark.every((byte, index) => bytes[index] === byte)
  const head = String.fromCharCode(...bytes.subarray(0, 512))
  if (startsWith(EXCEL_97) || (startsWith(ZIP) && WORKBOOK_PART.test(head))) {
    throw new ShownError(t('csv.refused.workbook'))
  }
  if (startsWith(ZIP) || startsWith(GZIP)) {
    throw new ShownError(t('csv.refused.zip'))
  }
}

export async function textOf(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_MB * 1024 * 1024) {
    throw new ShownError(t('csv.refused.tooLarge', { max: MAX_MB }))
  }
  const bytes = await file.read().catch(() => {
    throw new ShownError(t('csv.refused.unopened'))
  })
  refuseOtherFormats(bytes)
  try {
    // Strict, because a garbled header would silently lose its column.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch {
    throw new ShownError(t('csv.refused.notUtf8'))
  }
}
