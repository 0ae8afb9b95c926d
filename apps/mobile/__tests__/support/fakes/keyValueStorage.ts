export function createFakeKeyValueStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    removeItem: jest.fn(async (key) => void items.delete(key)),
  };
}
