export function createFakeAudioOutput() {
  return {};
}
