import { format } from 'node:util';
import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20_270_108 });

// react-native-draggable-flatlist causes this warning whenever its rows change.
const LIBRARY_WARNING = /^InteractionManager has been deprecated/;

let consoleMessages = [];

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T12:00:00Z') });
  consoleMessages = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...args) => {
      const message = format(...args);
      if (!LIBRARY_WARNING.test(message)) consoleMessages.push(message);
    });
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`The test logged a warning or an error:\n${consoleMessages.join('\n\n')}`);
  }
});
