import { beforeEach, vi } from 'vitest';

// Only Date is fixed. Timers stay real, since the tests use real sockets.
beforeEach(() => {
  vi.setSystemTime('2027-01-08T02:00:00Z');
});
