import { getFirestore, Query } from 'firebase-admin/firestore';
import '@/dev/seed/server';
import { missingIndexFor, partsOf } from './indexes';

// Every query that a test makes the functions run is held against the indexes and the size limit.
const missing = new Set<string | null>();
const aggregatePrototype = Object.getPrototypeOf(getFirestore().collection('any').count());
const { toProto: queryToProto } = Query.prototype as any;
const { toProto: aggregateToProto } = aggregatePrototype;
let inAggregate = false;

Object.assign(Query.prototype, {
  toProto(...args) {
    const request = queryToProto.apply(this, args);
    expect(partsOf(request.structuredQuery)).toBeLessThanOrEqual(100);
    if (!inAggregate) missing.add(missingIndexFor(request.structuredQuery));
    return request;
  },
});

Object.assign(aggregatePrototype, {
  toProto(...args) {
    inAggregate = true;
    const request = aggregateToProto.apply(this, args);
    inAggregate = false;
    const { structuredQuery, aggregations } = request.structuredAggregationQuery;
    missing.add(
      missingIndexFor(
        structuredQuery,
        aggregations.flatMap(({ sum }) => sum?.field.fieldPath ?? []),
      ),
    );
    return request;
  },
});

afterEach(() => {
  const missingIndexes = [...missing].filter(Boolean);
  missing.clear();
  expect({ missingIndexes }).toEqual({ missingIndexes: [] });
});

afterAll(() => getFirestore().terminate());
