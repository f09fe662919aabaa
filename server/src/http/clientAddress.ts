import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import { isIP, isIPv6 } from 'node:net';

/** Each trusted proxy appends one entry. Entries further left are supplied by the client. */
function getForwardedAddress(context: Context, trustedProxyCount: number): string | undefined {
  if (trustedProxyCount === 0) return undefined;
  const address = context.req.header('X-Forwarded-For')?.split(',').at(-trustedProxyCount)?.trim();
  return address && isIP(address) ? address : undefined;
}

/** Returns the client's IPv4 address or its IPv6 /64 prefix, since one host controls a whole /64. */
export function getClientNetwork(context: Context, trustedProxyCount: number): string {
  const address =
    getForwardedAddress(context, trustedProxyCount) ??
    getConnInfo(context).remote.address ??
    'disconnected';
  if (!isIPv6(address)) return address;
  const parsedAddress = ipaddr.process(address);
  return parsedAddress.kind() === 'ipv4'
    ? parsedAddress.toString()
    : ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}
