// All that the Search tab needs, in one chunk that loads when it opens.
export { createIndexes } from './indexes';
export { createPlaceFinder } from './places/find-places';
export { createSearch } from './search';
