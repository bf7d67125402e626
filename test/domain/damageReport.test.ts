import {
  getDisplayStatus,
  sortReportsByUrgency,
} from '../../src/domain/damageReport';
import {buildDamageReport} from '../support/builders';

describe('sortReportsByUrgency', () => {
  it('orders by severity, then by age, with unrated reports last', () => {
    const reports = [
      buildDamageReport({id: 'unrated', severity: null, createdAt: 1}),
      buildDamageReport({id: 'newSevere', severity: 'severe', createdAt: 5}),
      buildDamageReport({id: 'minor', severity: 'minor', createdAt: 2}),
      buildDamageReport({id: 'oldSevere', severity: 'severe', createdAt: 3}),
      buildDamageReport({id: 'critical', severity: 'critical', createdAt: 9}),
    ];

    expect(sortReportsByUrgency(reports).map(({id}) => id)).toEqual([
      'critical',
      'oldSevere',
      'newSevere',
      'minor',
      'unrated',
    ]);
  });
});

describe('getDisplayStatus', () => {
  it.each([
    ['approved', null, 'approved'],
    ['approved', 1, 'repaired'],
    ['pending', 1, 'pending'],
    ['rejected', 1, 'rejected'],
  ])(
    'maps status %s with repairedAt %s to %s',
    (status, repairedAt, expectedStatus) => {
      expect(getDisplayStatus(buildDamageReport({status, repairedAt}))).toBe(
        expectedStatus,
      );
    },
  );
});
