import declared from '@/firestore.indexes.json';

const EQUALITIES = ['EQUAL', 'IN', 'IS_NULL', 'ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

const filtersOf = (where) =>
  !where
    ? []
    : where.compositeFilter
      ? where.compositeFilter.filters.flatMap(filtersOf)
      : [where.fieldFilter ?? where.unaryFilter];

const modeOf = ({ order, arrayConfig }) => order ?? arrayConfig;

function hasSingleFieldIndex(
  file: typeof declared,
  collectionId: string,
  scope: string,
  field: string,
) {
  const [path, mode] = field.split(' ');
  const override = [path, '*']
    .map((wanted) =>
      file.fieldOverrides.find(
        (each) => each.collectionGroup === collectionId && each.fieldPath === wanted,
      ),
    )
    .find(Boolean);
  return override
    ? override.indexes.some((index: any) => index.queryScope === scope && modeOf(index) === mode)
    : scope === 'COLLECTION';
}

/** The emulator runs any query. This says which index real Firestore would ask for, if one. */
export function missingIndexFor(
  { from: [source], where, orderBy = [] }: any,
  summed: string[] = [],
  file = declared,
): string | null {
  const scope = source.allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION';
  const equal = new Set<string>();
  const sorted = new Map<string, string>(
    orderBy.map(({ field, direction }) => [field.fieldPath, direction]),
  );
  for (const { field, op } of [
    ...filtersOf(where),
    ...summed.map((fieldPath) => ({ field: { fieldPath } })),
  ]) {
    if (EQUALITIES.includes(op))
      equal.add(`${field.fieldPath} ${op.startsWith('ARRAY') ? 'CONTAINS' : 'ASCENDING'}`);
    else if (!sorted.has(field.fieldPath)) sorted.set(field.fieldPath, 'ASCENDING');
  }
  sorted.delete('__name__');
  const needed = [...[...equal].sort(), ...[...sorted].map((pair) => pair.join(' '))];

  const mergesSingles =
    (sorted.size === 0 || needed.length === 1) &&
    needed.every((field) => hasSingleFieldIndex(file, source.collectionId, scope, field));
  const hasComposite = file.indexes.some(({ collectionGroup, queryScope, fields }) => {
    const held = fields.map((field: any) => `${field.fieldPath} ${modeOf(field)}`);
    const inOrder = [...held.slice(0, equal.size).sort(), ...held.slice(equal.size)];
    return (
      collectionGroup === source.collectionId &&
      queryScope === scope &&
      inOrder.join() === needed.join()
    );
  });
  return mergesSingles || hasComposite
    ? null
    : `${source.collectionId} (${scope}): ${needed.join(', ')}`;
}

/** Its filters, sort orders and parent, counted for each alternative. Real Firestore allows 100. */
export function partsOf({ where, orderBy = [] }: any): number {
  const filters = filtersOf(where);
  const ranges = filters.filter(({ op }) => !EQUALITIES.includes(op));
  const sorted = [...orderBy, ...ranges].map(({ field }) => field.fieldPath);
  return filters.reduce(
    (parts, { value }) => parts * (value?.arrayValue?.values.length ?? 1),
    filters.length + new Set([...sorted, '__name__']).size + 1,
  );
}
