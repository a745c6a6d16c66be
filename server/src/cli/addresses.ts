import { networkInterfaces } from 'node:os';

const EVERY_ADDRESS = ['0.0.0.0', '::'];

/** This machine's addresses on its networks. Home routers' come first, ahead of VPNs' and containers'. */
function networkAddresses(): string[] {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const isHome = (address: string): number => Number(address.startsWith('192.168.'));
  return addresses.sort((a, b) => isHome(b) - isHome(a));
}

/** The addresses at which a browser finds a server that listens on this host and port. */
export function webAddresses(host: string, port: number): string[] {
  const hosts = EVERY_ADDRESS.includes(host) ? [...networkAddresses(), '127.0.0.1'] : [host];
  return hosts.map((name) => `http://${name.includes(':') ? `[${name}]` : name}:${port}`);
}
