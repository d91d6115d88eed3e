// The two magic bytes, then deflate, which is gzip's only method (RFC 1952).
const SIGNATURE = [0x1f, 0x8b, 0x08]
// A header, an empty block and a trailer.
const SMALLEST_BYTES = 20

/** Looks at the header alone: the server never inflates what it is sent. */
export function isGzip(bytes: Uint8Array): boolean {
  return (
    bytes.length >= SMALLEST_BYTES &&
    SIGNATURE.every((byte, index) => bytes[index] === byte)
  )
}
