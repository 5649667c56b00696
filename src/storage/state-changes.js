import { ENTITY_SLICES, SINGLE_KEY_SLICES } from './storage-layout.js'

function getEntityChanges ({ keyPrefix, previousEntities, entities }) {
  if (entities === previousEntities) return []
  const changes = []
  for (const id in entities) {
    if (entities[id] !== previousEntities[id]) changes.push([keyPrefix + id, entities[id]])
  }
  for (const id in previousEntities) {
    if (entities[id] === undefined) changes.push([keyPrefix + id, null])
  }
  return changes
}

/** Compares two states by reference and returns `[key, value]` pairs. A null value is a delete. */
export function getStateChanges ({ previousState, state }) {
  const singleKeyChanges = SINGLE_KEY_SLICES
    .filter(({ sliceName }) => state[sliceName] !== previousState[sliceName])
    .map(({ sliceName }) => [sliceName, state[sliceName]])
  const entityChanges = ENTITY_SLICES.flatMap(({ sliceName, keyPrefix }) => getEntityChanges({
    keyPrefix,
    previousEntities: previousState[sliceName],
    entities: state[sliceName]
  }))
  return [...singleKeyChanges, ...entityChanges]
}
