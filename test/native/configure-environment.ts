import { configure } from '@testing-library/react-native';

// With a cold cache, a file's first wait includes transpiling the modules that React Native loads on first use.
configure({ asyncUtilTimeout: 60_000 });

// React captures a stack for every element that it creates, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// The real server and SQLite update the screens at any time, so tests wait for results instead of flushing updates.
// `render`, `fireEvent` and `act` still enable the flag while they run.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// A query that ends after its test starts RTK Query's 60-second cache timer, which must not keep the process alive.
const setReferencedTimeout = setTimeout;
globalThis.setTimeout = (...parameters) => setReferencedTimeout(...parameters).unref();
