export function createFakeScreenPrivacy() {
  let isProtected = false;
  return {
    isProtected: () => isProtected,
    enableProtection: async () => void (isProtected = true),
    disableProtection: async () => void (isProtected = false),
  };
}
