import type { AuthResponse } from '@glosa/domain';
import type { AppDependencies } from '@glosa/mobile/src/services/dependencies';
import { createTestDependencies } from '@glosa/mobile/test/testDependencies';
import { vi } from 'vitest';
import { ChangeLog } from './changeLog';
import type { Random } from './createRandom';
import { startDevice, syncDevices, type TestDevice } from './testDevice';
import { USER_ACTIONS } from './userActions';

const MAX_EVENT_INTERVAL_MS = 20_000;
/** A sync makes about 10 requests, so about half of the syncs complete. */
const REQUEST_OUTCOMES = [
  ...Array.from({ length: 30 }, () => 'delivered' as const),
  ...Array.from({ length: 5 }, () => 'editedDuringRequest' as const),
  'requestDropped',
  'responseDropped',
  'deliveredLate',
  'repeatedLater',
] as const;
const MAX_WRITES_BEFORE_KILL = 8;

/**
 * Devices of one account on an unreliable network. Events run one at a time, so `random` determines the run.
 * It advances vitest's system time, which is also the clock of the API in this process.
 */
export class Simulation {
  readonly devices: TestDevice[] = [];
  readonly log = new ChangeLog();
  private readonly delayedRequests: (() => Promise<Response>)[] = [];
  /** While a kill is pending, every storage write awaits this first. */
  private interceptWrite: (() => Promise<void>) | undefined;

  constructor(
    private readonly apiUrl: string,
    private readonly account: AuthResponse,
    private readonly random: Random,
  ) {}

  async addDevice(clockOffsetMs: number): Promise<void> {
    const device: TestDevice = await startDevice(this.apiUrl, this.account, {
      ...this.createKillableStorage(),
      getCurrentTime: () => Date.now() + clockOffsetMs,
      fetch: (url, init) => this.sendUnreliably(device, url, init),
    });
    await device.session.tables.word.loadRecords();
    this.devices.push(device);
  }

  runRandomEvent(): Promise<void> {
    const device = this.random.pickItem(this.devices);
    const runEvent = this.random.pickItem([
      ...Array.from({ length: 6 }, () => () => this.runUserAction(device)),
      () => device.engine.requestSync('full'),
      () => device.engine.requestSync('push'),
      () => this.deliverDelayedRequest(),
      () => this.killDuringSync(device),
    ]);
    return runEvent();
  }

  /** Restarts each device on a reliable network and syncs until all are current. Returns the restarted devices. */
  async settleDevices(): Promise<TestDevice[]> {
    const devices = await Promise.all(
      this.devices.map(({ session }) =>
        startDevice(this.apiUrl, this.account, {
          ...session.dependencies,
          fetch: (url, init) => this.deliverRequest(url, init),
        }),
      ),
    );
    await syncDevices(...devices);
    while (this.delayedRequests.length > 0) await this.deliverDelayedRequest();
    await syncDevices(...devices);
    for (const device of this.devices) await this.restartDevice(device);
    return devices;
  }

  private advanceTime(): void {
    vi.setSystemTime(Date.now() + 1 + this.random.getInteger(MAX_EVENT_INTERVAL_MS));
  }

  private runUserAction({ session }: TestDevice): Promise<void> {
    this.advanceTime();
    return this.random.pickItem(USER_ACTIONS)(session, this.log, this.random);
  }

  private async deliverRequest(url: string, init: RequestInit): Promise<Response> {
    this.advanceTime();
    const response = await fetch(url, { ...init, signal: null });
    // Reading the body releases the connection of a response that is then dropped.
    return new Response(await response.arrayBuffer(), response);
  }

  private async deliverDelayedRequest(): Promise<void> {
    if (this.delayedRequests.length === 0) return;
    const [sendRequest] = this.delayedRequests.splice(this.random.getInteger(this.delayedRequests.length), 1);
    await sendRequest?.();
  }

  private async sendUnreliably(device: TestDevice, url: string, init: RequestInit): Promise<Response> {
    const outcome = this.random.pickItem(REQUEST_OUTCOMES);
    if (outcome === 'deliveredLate' || outcome === 'repeatedLater') {
      this.delayedRequests.push(() => this.deliverRequest(url, init));
    }
    if (outcome === 'requestDropped' || outcome === 'deliveredLate') throw new TypeError(outcome);
    const response = await this.deliverRequest(url, init);
    if (outcome === 'responseDropped') throw new TypeError(outcome);
    if (outcome === 'editedDuringRequest' && !this.interceptWrite) await this.runUserAction(device);
    return response;
  }

  private createKillableStorage(): Partial<AppDependencies> {
    const { recordStorage, keyValueStorage } = createTestDependencies();
    const wrapWrite =
      <Arguments extends unknown[]>(write: (...writeArguments: Arguments) => Promise<void>) =>
      async (...writeArguments: Arguments): Promise<void> => {
        await this.interceptWrite?.();
        await write(...writeArguments);
      };
    return {
      recordStorage: { ...recordStorage, writeRecords: wrapWrite(recordStorage.writeRecords) },
      keyValueStorage: {
        ...keyValueStorage,
        setItem: wrapWrite(keyValueStorage.setItem),
        multiRemove: wrapWrite(keyValueStorage.multiRemove),
      },
    };
  }

  /** Stops a sync at one of its storage writes, which never happens, and restarts the device. */
  private async killDuringSync(device: TestDevice): Promise<void> {
    let remainingWriteCount = this.random.getInteger(MAX_WRITES_BEFORE_KILL);
    const kill = new Promise<void>((resolve) => {
      this.interceptWrite = async () => {
        remainingWriteCount -= 1;
        if (remainingWriteCount >= 0) return;
        resolve();
        await new Promise(() => undefined);
      };
    });
    await Promise.race([kill, device.engine.requestSync()]);
    this.interceptWrite = undefined;
    await this.restartDevice(device);
  }

  private async restartDevice(device: TestDevice): Promise<void> {
    device.session.dispose();
    Object.assign(device, await startDevice(this.apiUrl, this.account, device.session.dependencies));
    await device.session.tables.word.loadRecords();
  }
}
