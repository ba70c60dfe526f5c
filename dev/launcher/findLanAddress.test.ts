import type { NetworkInterfaceInfo } from 'node:os';
import { describe, expect, it } from 'vitest';
import { findLanAddress } from './findLanAddress';

function createInterface(address: string, internal = false): NetworkInterfaceInfo[] {
  return [{ address, internal, family: 'IPv4', netmask: '255.255.255.0', mac: '', cidr: null }];
}

describe('findLanAddress', () => {
  it('skips loopback and container interfaces', () => {
    const interfaces = {
      lo: createInterface('127.0.0.1', true),
      docker0: createInterface('172.17.0.1'),
      wlan0: createInterface('192.168.1.20'),
    };

    expect(findLanAddress(interfaces)).toBe('192.168.1.20');
  });

  it('returns the loopback address without a network', () => {
    expect(findLanAddress({})).toBe('127.0.0.1');
  });
});
