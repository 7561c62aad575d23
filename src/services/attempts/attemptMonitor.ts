import type { ServerClock } from '../serverClock';

const DEADLINE_CHECK_INTERVAL_MS = 500;
const TICK_INTERVAL_MS = 5000;
export const HEARTBEAT_INTERVAL_MS = 30_000;

interface MonitorActions {
  checkDeadline(): void;
  sendHeartbeat(): void;
  downloadImages(): Promise<void>;
}

/** Runs an open attempt's periodic work until the returned function is called. */
export function startAttemptMonitor(
  clock: ServerClock,
  actions: MonitorActions,
): () => void {
  let hasMissingImages = true;

  function downloadMissingImages(): void {
    if (hasMissingImages) {
      hasMissingImages = false;
      actions.downloadImages().catch(() => {
        hasMissingImages = true;
      });
    }
  }

  downloadMissingImages();
  const intervals = [
    setInterval(actions.checkDeadline, DEADLINE_CHECK_INTERVAL_MS),
    setInterval(clock.saveTick, TICK_INTERVAL_MS),
    setInterval(actions.sendHeartbeat, HEARTBEAT_INTERVAL_MS),
    setInterval(downloadMissingImages, HEARTBEAT_INTERVAL_MS),
  ];
  return () => intervals.forEach(interval => clearInterval(interval));
}
