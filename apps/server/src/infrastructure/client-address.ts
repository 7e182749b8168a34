import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Returns the subject of per-address rate limits. One IPv6 subscriber controls a whole /64 network. */
export function getClientAddress({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv4' ? address.toString() : ipaddr.IPv6.networkAddressFromCIDR(`${ip}/64`).toString();
}
