/**
 * @jest-environment ./test/support/timeZoneEnvironment.js
 * @time-zone America/Santiago
 */
import { toInstantRange } from '../../src/domain/dates';

it('ends a period at midnight when summer time makes its last day start at 01:00', () => {
  expect(toInstantRange({ firstDate: '2024-09-08', lastDate: '2024-09-08' })).toEqual({
    start: '2024-09-08T04:00:00.000Z',
    end: '2024-09-09T03:00:00.000Z',
  });
});
