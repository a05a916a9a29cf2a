export function requireValue<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) {
    throw new Error(`expected a value, received ${String(value)}`);
  }
  return value;
}
