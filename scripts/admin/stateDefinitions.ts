import type {Firestore} from 'firebase-admin/firestore';
import {
  DEFAULT_AVAILABLE_STATE_IDS,
  getStateCategory,
  STATE_IDS,
  type StateDef,
  type StateId,
} from '../../src/domain/vehicleState';

function buildDefaultDefinition(stateId: StateId): Omit<StateDef, 'id'> {
  const words = stateId.replaceAll('_', ' ');
  return {
    category: getStateCategory(stateId),
    label: words.charAt(0).toUpperCase() + words.slice(1),
    countsAsAvailable: DEFAULT_AVAILABLE_STATE_IDS.includes(stateId),
  };
}

/** Writes the missing `stateDefs` documents and fields. Stored values remain. */
export async function loadStateDefinitions(
  firestore: Firestore,
): Promise<void> {
  const collection = firestore.collection('stateDefs');
  const {docs} = await collection.get();
  const batch = firestore.batch();
  for (const stateId of STATE_IDS) {
    const stored = docs.find(({id}) => id === stateId);
    const definition = buildDefaultDefinition(stateId);
    const missingFields = Object.keys(definition).filter(
      fieldName => stored?.get(fieldName) === undefined,
    );
    if (missingFields.length > 0) {
      batch.set(collection.doc(stateId), definition, {
        mergeFields: missingFields,
      });
    }
  }
  await batch.commit();
}
