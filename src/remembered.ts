interface Memory<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** Works each key's value out once. A `Map` drops nothing, so its keys have to be few. */
export function remembered<Key, Value>(
  workOut: (key: Key) => Value,
  memory: NoInfer<Memory<Key, Value>> = new Map(),
) {
  return (key: Key): Value => {
    let value = memory.get(key);
    if (value === undefined) memory.set(key, (value = workOut(key)));
    return value;
  };
}
