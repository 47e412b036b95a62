import { FakeBackend } from '../support/FakeBackend.js';
import { describeApiContract } from './apiContract.js';

describeApiContract(new FakeBackend());
