import {readdirSync, readFileSync} from 'node:fs';
import {indexes} from '../../../firestore.indexes.json';
import {createTestDepot} from '../../support/testDepot';
import {startSignedInPhone} from '../../support/testPhone';

const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'ARRAY_CONTAINS', 'IS_NULL'];
const READ_API_NAMES = ['damage', 'directory', 'history', 'tasks', 'vehicles'];

/** For the aggregations in functions/src/depots/depotAggregator.ts. */
const FUNCTION_INDEXES = ['batteryPct', 'stateId'].map(fieldName =>
  formatIndex('vehicles', ['branchId', 'depotId'], fieldName, 'ASCENDING'),
);

/** Extracts the structured queries from a REST body or a WebChannel form body. */
function parseQueries(body) {
  if (typeof body !== 'string' || !body.includes('structuredQuery')) {
    return [];
  }
  const messages = body.startsWith('{')
    ? [body]
    : [...new URLSearchParams(body).values()];
  return messages
    .filter(message => message.includes('structuredQuery'))
    .map(message => JSON.parse(message))
    .map(message => (message.addTarget?.query ?? message).structuredQuery);
}

function formatIndex(collectionId, equalityFields, sortField, direction) {
  return `${collectionId}: ${[...equalityFields].sort().join(', ')}; ${sortField} ${direction}`;
}

/** Firestore merges single-field indexes for equality filters, but not when a query also sorts. */
function getRequiredIndexes({from, where, orderBy}) {
  const filters = (where.compositeFilter?.filters ?? [where]).map(
    filter => filter.fieldFilter ?? filter.unaryFilter,
  );
  const equalityFields = filters
    .filter(({op}) => EQUALITY_OPERATORS.includes(op))
    .map(({field}) => field.fieldPath);
  return orderBy
    .filter(({field}) => field.fieldPath !== '__name__')
    .map(({field, direction}) =>
      formatIndex(
        from[0].collectionId,
        equalityFields,
        field.fieldPath,
        direction,
      ),
    );
}

/** Signing in starts every listener; the loop calls every one-time read. */
async function recordAppQueries() {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const sendSpy = jest.spyOn(XMLHttpRequest.prototype, 'send');
  const depot = await createTestDepot();
  const {backend} = (
    await startSignedInPhone(await depot.addUser())
  ).getServices();
  const {branchId, depotId} = depot;
  const argumentsByMethod = {
    fetchDirectory: [[branchId]],
    fetchReport: ['report-1'],
    fetchTask: ['task-1'],
    fetchVehiclesByCode: [[branchId], ['SC-1']],
  };

  for (const [name, method] of READ_API_NAMES.flatMap(apiName =>
    Object.entries(backend[apiName]),
  )) {
    if (name.startsWith('fetch')) {
      await method(
        ...(argumentsByMethod[name] ?? [
          {branchId, depotId, vehicleId: 'vehicle-1'},
          0,
        ]),
      );
    }
  }
  return [
    ...fetchSpy.mock.calls.map(([, init]) => init?.body),
    ...sendSpy.mock.calls.flat(),
  ].flatMap(parseQueries);
}

describe('firestore.indexes.json', () => {
  it('declares exactly the composite indexes that the queries of the app require', async () => {
    const declaredIndexes = indexes.map(({collectionGroup, fields}) => {
      const {fieldPath, order} = fields.at(-1);
      return formatIndex(
        collectionGroup,
        fields.slice(0, -1).map(field => field.fieldPath),
        fieldPath,
        order,
      );
    });

    const requiredIndexes = (await recordAppQueries()).flatMap(
      getRequiredIndexes,
    );

    expect(new Set(declaredIndexes)).toEqual(
      new Set([...requiredIndexes, ...FUNCTION_INDEXES]),
    );
  });

  it('needs no entry for the other functions, whose queries have no sort or range', () => {
    const sourcePaths = readdirSync('functions/src', {recursive: true}).filter(
      name => name.endsWith('.ts'),
    );

    const pathsWithSortedQueries = sourcePaths.filter(sourcePath =>
      /\.orderBy\(|AggregateField|'([<>]=?|!=|not-in)'/.test(
        readFileSync(`functions/src/${sourcePath}`, 'utf8'),
      ),
    );

    expect(pathsWithSortedQueries).toEqual(['depots/depotAggregator.ts']);
  });
});
