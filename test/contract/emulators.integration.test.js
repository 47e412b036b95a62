import { setUpEmulatorBackend } from '../support/emulatorBackend.js';
import { describeApiContract } from './apiContract.js';

describeApiContract(setUpEmulatorBackend());
