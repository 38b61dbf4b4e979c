import { format } from 'node:util';
import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20_270_108 });

let consoleMessages = [];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });
  consoleMessages = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...args) => {
      consoleMessages.push(format(...args));
    });
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`The test logged a warning or an error:\n${consoleMessages.join('\n\n')}`);
  }
});
