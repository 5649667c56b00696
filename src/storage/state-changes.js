import { ENTITY_SLICES, SINGLE_KEY_SLICES } from './storage-layout.js'

/** Returns the `entities` that differ from the entity at the same index of `otherEntities`. */
function getDifferingEntities ({ entities, otherEntities, getKey }) {
  const differingEntities = entities.filter((entity, index) => entity !== otherEntities[index])
  return new Map(differingEntities.map((entity) => [getKey(entity), entity]))
}

function getEntityChanges ({ entitySlice, previousState, state }) {
  const { sliceName, keyPrefix, getEntities, getId } = entitySlice
  const getKey = (entity) => keyPrefix + getId(entity)
  const oldList = getEntities(previousState[sliceName])
  const newList = getEntities(state[sliceName])
  const oldEntities = getDifferingEntities({ entities: oldList, otherEntities: newList, getKey })
  const newEntities = getDifferingEntities({ entities: newList, otherEntities: oldList, getKey })
  // An entity that only moved to another index is in both maps.
  const sets = [...newEntities].filter(([key, entity]) => oldEntities.get(key) !== entity)
  const deletedKeys = [...oldEntities.keys()].filter((key) => !newEntities.has(key))
  return [...sets, ...deletedKeys.map((key) => [key, null])]
}

/** Compares two states by reference and returns `[key, value]` pairs. A null value is a delete. */
export function getStateChanges ({ previousState, state }) {
  const hasChanged = ({ sliceName }) => state[sliceName] !== previousState[sliceName]
  const singleKeyChanges = SINGLE_KEY_SLICES
    .filter(hasChanged)
    .map(({ sliceName }) => [sliceName, state[sliceName]])
  const entityChanges = ENTITY_SLICES
    .filter(hasChanged)
    .flatMap((entitySlice) => getEntityChanges({ entitySlice, previousState, state }))
  return [...singleKeyChanges, ...entityChanges]
}
