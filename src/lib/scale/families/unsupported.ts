import { t } from '@/lib/i18n'

import { uint16LE } from '../bytes'
import type { UnsupportedFamily } from './types'

// Xiaomi's beacon names the product in the clear, and encrypts the rest.
const S400_PRODUCT_IDS = [0x30d9, 0x3bd5, 0x48cf]

const label = (): string => t('scaleFamilies.unsupported')

export const unsupportedFamilies: UnsupportedFamily[] = [
  {
    // Standard frames with steps ten times as large: read as standard, 94.9 kg would be 9.49.
    id: 'renpho-standard',
    mode: 'unsupported',
    label,
    reason: () => t('scaleFamilies.why.renpho'),
    owns: ({ find, name }) =>
      /renpho/i.test(name) && Boolean(find('2a9d') ?? find('2a9c')),
  },
  {
    id: 'xiaomi-encrypted',
    mode: 'unsupported',
    label,
    reason: () => t('scaleFamilies.why.encryptedXiaomi'),
    advertises: ({ name, serviceData: { fe95: beacon } }) =>
      /Scale S[48]00/i.test(name ?? '') ||
      (beacon !== undefined && S400_PRODUCT_IDS.includes(uint16LE(beacon, 2))),
  },
  {
    id: 'beurer-private',
    mode: 'unsupported',
    label,
    reason: () => t('scaleFamilies.why.privateBeurer'),
    advertises: ({ name }) =>
      /(BF[- ]?(700|710|800)|SBF[- ]?7[05])(?!\d)/i.test(name ?? ''),
  },
]
