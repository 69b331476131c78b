/** For each key, the ascending numbers of the groups that hold it: `groups[starts[key]]` up to `starts[key + 1]`. */
export interface Postings {
  starts: Uint32Array;
  groups: Uint16Array;
}

/** Inverts a run of keys that `groupStarts` cuts into groups, such as words into verses. */
export function invert(keys: Uint16Array | Uint32Array, keyCount: number, groupStarts: Uint32Array): Postings {
  const starts = new Uint32Array(keyCount + 1);
  for (let at = 0, end = keys.length; at < end; at++) starts[keys[at] + 1]++;
  for (let key = 0; key < keyCount; key++) starts[key + 1] += starts[key];

  const groups = new Uint16Array(keys.length);
  const next = starts.slice();
  for (let group = 0, at = 0; group < groupStarts.length - 1; group++) {
    for (const end = groupStarts[group + 1]; at < end; at++) groups[next[keys[at]]++] = group;
  }
  return { starts, groups };
}
