export type AudioOutput = object;

export function createDeviceAudioOutput(): AudioOutput {
  return {};
}
