export function createFakeBackButton() {
  const handlers = [];
  return {
    intercept(handler) {
      handlers.push(handler);
      return () => handlers.splice(handlers.indexOf(handler), 1);
    },
    press: () => handlers.at(-1)(),
  };
}
