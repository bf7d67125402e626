import {getRetryDelayMs, getSendableItems} from '../../src/domain/outbox';

function buildItem(id, vehicleId, status) {
  return {
    command: {id, kind: 'stateChange', target: {vehicleId}},
    delivery: {status},
  };
}

const getSendableIds = items =>
  getSendableItems(items).map(({command}) => command.id);

describe('getRetryDelayMs', () => {
  it('doubles from 2 s up to 60 s', () => {
    expect([1, 2, 3, 4, 5, 6, 7].map(getRetryDelayMs)).toEqual([
      2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000,
    ]);
  });
});

describe('getSendableItems', () => {
  it.each(['saving', 'backoff', 'failed', 'conflict'])(
    'withholds the successor of a %s item',
    status => {
      expect(
        getSendableIds([
          buildItem('first', 'A', status),
          buildItem('second', 'A', 'pending'),
        ]),
      ).toEqual([]);
    },
  );

  it.each(['acknowledged', 'mirrored', 'refused'])(
    'returns the successor of a %s item',
    status => {
      expect(
        getSendableIds([
          buildItem('first', 'A', status),
          buildItem('second', 'A', 'pending'),
        ]),
      ).toEqual(['second']);
    },
  );

  it('returns the first pending item of each document', () => {
    const items = [
      buildItem('first', 'A', 'pending'),
      buildItem('second', 'A', 'pending'),
      buildItem('third', 'B', 'pending'),
    ];

    expect(getSendableIds(items)).toEqual(['first', 'third']);
  });
});
