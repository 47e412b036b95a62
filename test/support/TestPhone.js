import { randomUUID } from 'node:crypto';
import { FakeMediaStore } from '../../dev/FakeMediaStore.js';
import { FakePush } from '../../dev/FakePush.js';
import { ApiError } from '../../src/core/errors.js';
import { createRuntime } from '../../src/createRuntime.js';
import { selectSession } from '../../src/redux/sessionSlice.js';
import { createStorageServices } from '../../src/storage/createStorageServices.js';
import { FakeClock } from './FakeClock.js';
import { createFakeDevices } from './fakeDevices.js';
import { flushPromises, waitForever } from './promises.js';
import { MemoryDatabase } from './MemoryDatabase.js';

const passThrough = (operation, execute) => execute();

/** The methods that change what the phone stores, by service. */
const WRITE_METHODS = {
  database: ['setMany', 'removeMany'],
  keychain: ['setItem', 'removeItem'],
  fileSystem: ['copyFile', 'deletePath', 'appendText'],
};

/** The real runtime, controllers and storage, on in-memory devices. */
export class TestPhone {
  /**
   * `createApi({ persistence, transport })` returns the API adapters.
   * `createServices(services)` may return more services, or replace some.
   */
  constructor({ createApi, createServices, clock = new FakeClock() }) {
    this.createApi = createApi;
    this.createServices = createServices;
    this.clock = clock;
    this.devices = createFakeDevices(clock);
    this.mediaStore = new FakeMediaStore();
    /** A MemoryDatabase for each name. */
    this.databases = new Map();
    /** `{ name, args }` of each FakeBackend request made while online. */
    this.requests = [];
    this.clearFaults();
  }

  /**
   * Replace `interceptRequest({ name, args }, execute)` or
   * `interceptWrite({ service, name, args }, execute)` to inject a fault.
   */
  clearFaults() {
    this.interceptRequest = passThrough;
    this.interceptWrite = passThrough;
  }

  /** Makes each request of the adapter method `name` fail with `code`. */
  failRequests(name, code = 'network') {
    this.interceptRequest = (request, execute) =>
      request.name === name
        ? Promise.reject(new ApiError(code, `${name} failed with ${code}`))
        : execute();
  }

  /** Makes each database write fail, as on a full disk. */
  failDatabaseWrites() {
    this.interceptWrite = ({ name }, execute) =>
      name === 'setMany'
        ? Promise.reject(new Error('The disk is full'))
        : execute();
  }

  listRequests(name) {
    return this.requests.filter(request => request.name === name);
  }

  async start() {
    this.process = { isRunning: true };
    this.services = this.assembleServices(this.process);
    this.runtime = createRuntime(this.services);
    this.store = this.runtime.store;
    await Promise.race([this.runtime.start(), this.waitForProcessEnd()]);
    await flushPromises();
  }

  /** Ends the process without notice: its pending operations never return. */
  endProcess() {
    this.process.isRunning = false;
    this.process.onEnd?.();
    this.runtime.stop();
    this.clock.clearTimers();
  }

  restart() {
    this.endProcess();
    return this.start();
  }

  waitForProcessEnd() {
    this.process.end ??= new Promise(resolve => {
      this.process.onEnd = resolve;
    });
    return this.process.end;
  }

  dispatch(action) {
    return this.store.dispatch(action);
  }

  select(selector, ...args) {
    return selector(this.store.getState(), ...args);
  }

  /** Resolves once `predicate(state)` holds. Needed only with a real server. */
  waitForState(predicate) {
    return new Promise(resolve => {
      const checkState = () => {
        if (predicate(this.store.getState())) {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = this.store.subscribe(checkState);
      checkState();
    });
  }

  /** The signed-in account's storage. */
  get storage() {
    return this.services.getAccountStorage(this.select(selectSession));
  }

  setOnline(isOnline) {
    this.devices.networkStatus.isOnline = isOnline;
    this.devices.networkStatus.emit(isOnline);
    return flushPromises();
  }

  setForeground(isForeground) {
    this.devices.appState.isActive = isForeground;
    this.devices.appState.emit(isForeground);
    return flushPromises();
  }

  getDatabase(name) {
    if (!this.databases.has(name)) {
      this.databases.set(name, new MemoryDatabase());
    }
    return this.databases.get(name);
  }

  assembleServices(process) {
    const { devices, clock } = this;
    const runInProcess = async operation => {
      const pending = process.isRunning ? operation() : waitForever();
      await pending.catch(() => {});
      return process.isRunning ? pending : waitForever();
    };
    const interceptWrites = (service, target) => {
      const intercepted = Object.create(target);
      for (const name of WRITE_METHODS[service]) {
        intercepted[name] = (...args) =>
          runInProcess(async () =>
            this.interceptWrite({ service, name, args }, () =>
              target[name](...args),
            ),
          );
      }
      return intercepted;
    };
    const transport = (request, execute) =>
      runInProcess(async () => {
        if (!devices.networkStatus.isOnline) {
          throw new ApiError('network', 'The phone is offline');
        }
        this.requests.push(request);
        return this.interceptRequest(request, execute);
      });

    const keychain = interceptWrites('keychain', devices.keychain);
    const fileSystem = interceptWrites('fileSystem', devices.fileSystem);
    const openDatabase = name =>
      interceptWrites('database', this.getDatabase(name));
    const services = {
      ...devices,
      ...this.createApi({ persistence: keychain, transport }),
      ...createStorageServices({ openDatabase, fileSystem }),
      keychain,
      fileSystem,
      clock,
      createId: randomUUID,
      translate: key => key,
      pushService: new FakePush(devices),
      mediaStore: {
        upload: (...args) =>
          transport({ name: 'uploadMedia', args }, () => {
            devices.fileSystem.readFile(args[0]);
            return this.mediaStore.upload(...args);
          }),
      },
    };
    return { ...services, ...this.createServices?.(services) };
  }
}
