export const scaleFamilies = {
  brand: '{{brand}} scale',
  standard: 'Standard Bluetooth scale',
  qn: 'Renpho or other QN scale',
  eufy: 'eufy or 1byone scale',
  demo: 'Demo scale',
  possible: 'May be a scale',
  unknown: 'Unknown device',
  unsupported: 'Unsupported scale',
  connectFailed:
    'Could not connect. Step on the scale to wake it, close any other scale app, and try again.',
  slotOutOfRange:
    'A user number is a whole number up to {{slot}}, and a code is one up to {{code}}.',
  why: {
    renpho:
      'This Renpho model sends its weight in a form that Kinweigh cannot read with confidence.',
    newerQn:
      'This scale has newer firmware that Kinweigh cannot read with confidence.',
    encryptedXiaomi:
      'This Xiaomi model encrypts its readings, so Kinweigh cannot read them.',
    privateBeurer:
      'This Beurer or Sanitas model uses a private protocol that Kinweigh cannot read.',
    unknown: 'Kinweigh does not recognise this device as a scale.',
  },
}
