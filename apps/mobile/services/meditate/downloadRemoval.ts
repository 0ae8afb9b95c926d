import type { Account } from "../runtime";
import { cancelDownload } from "./downloads";
import { removeMediaFiles } from "./mediaFiles";
import { stopPlayback } from "./playbackControls";
import { getPlayback } from "./playbackState";

/** Removes audio and captions, and stops the meditation if it is playing. Artwork stays. */
export async function removeDownloads(
  account: Account,
  meditationIds: string[],
): Promise<void> {
  const playback = getPlayback(account);
  if (playback && meditationIds.includes(playback.meditation.id)) stopPlayback(account);
  for (const meditationId of meditationIds) cancelDownload(account, meditationId);

  const { files } = account.stores.downloads.getState();
  await removeMediaFiles(
    account,
    files.filter(
      (file) => file.role !== "artwork" && meditationIds.includes(file.meditationId),
    ),
  );
}
