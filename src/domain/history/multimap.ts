export type Multimap<Value> = Map<string, Value[]>;

export function appendValue<Value>(multimap: Multimap<Value>, key: string, value: Value): void {
  const values = multimap.get(key);
  if (values) {
    values.push(value);
  } else {
    multimap.set(key, [value]);
  }
}
