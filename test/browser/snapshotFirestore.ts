import type {Firestore, QueryDocumentSnapshot} from 'firebase-admin/firestore';

async function readDocuments(
  firestore: Firestore,
  {includeFields}: {includeFields: boolean},
): Promise<Map<string, QueryDocumentSnapshot>> {
  const collections = await firestore.listCollections();
  const results = await Promise.all(
    collections.map(collection =>
      (includeFields ? collection : collection.select()).get(),
    ),
  );
  return new Map(
    results.flatMap(result => result.docs).map(doc => [doc.ref.path, doc]),
  );
}

/** Returns a function that reverts every write made after this call. */
export async function snapshotFirestore(
  firestore: Firestore,
): Promise<() => Promise<void>> {
  const originals = await readDocuments(firestore, {includeFields: true});
  const updateTimeByPath = new Map(
    [...originals].map(([path, doc]) => [path, doc.updateTime]),
  );

  return async function restoreFirestore() {
    const current = await readDocuments(firestore, {includeFields: false});
    const deletions = [...current.keys()]
      .filter(path => !originals.has(path))
      .map(path => firestore.doc(path).delete());
    const reverts = [...originals].map(async ([path, original]) => {
      const updateTime = current.get(path)?.updateTime;
      if (!updateTime || !updateTimeByPath.get(path)?.isEqual(updateTime)) {
        const {writeTime} = await original.ref.set(original.data());
        updateTimeByPath.set(path, writeTime);
      }
    });
    await Promise.all([...deletions, ...reverts]);
  };
}
