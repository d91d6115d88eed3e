import { isIP, isIPv6 } from 'node:net'

import { getConnInfo } from '@hono/node-server/conninfo'
import type { Context } from 'hono'
import { convertIPv6ToBinary, isIPv4MappedIPv6 } from 'hono/utils/ipaddr'

function addressOf(c: Context, trustedProxies: number): string {
  // Each proxy appends the address that it heard from. Whatever stands further left, the client wrote.
  const forwarded =
    trustedProxies > 0 &&
    c.req.header('X-Forwarded-For')?.split(',').at(-trustedProxies)?.trim()
  if (forwarded && isIP(forwarded)) return forwarded
  return getConnInfo(c).remote.address ?? 'unknown'
}

/** Whom a per-client limit counts: an IPv4 address, or an IPv6 /64, since one subscriber holds all of it. */
export function clientOf(c: Context, trustedProxies: number): string {
  const address = addressOf(c, trustedProxies)
  if (!isIPv6(address)) return address
  const bits = convertIPv6ToBinary(address)
  return isIPv4MappedIPv6(bits)
    ? address.replace('::ffff:', '')
    : String(bits >> 64n)
}
