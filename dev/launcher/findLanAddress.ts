import type { NetworkInterfaceInfo } from 'node:os';
import { LOOPBACK_ADDRESS } from '../network';

/** Container, virtual machine and VPN interfaces, which a phone cannot reach. */
const VIRTUAL_INTERFACE_PATTERN =
  /^(docker|br-|bridge|veth|virbr|vbox|virtualbox|vmnet|vmware|u?tun|wg|tailscale)/i;

export function findLanAddress(interfacesByName: NodeJS.Dict<NetworkInterfaceInfo[]>): string {
  const lanInterface = Object.entries(interfacesByName)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? LOOPBACK_ADDRESS;
}
