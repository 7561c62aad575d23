const FRAME_INTERVAL_MS = 1_000;
const RETRY_DELAY_MS = 30_000;

/**
 * Counts faces in a worker, one frame at a time, until the returned function is called. The worker
 * and its model download only here. A failed worker reports null and is replaced after a delay.
 */
export function startFaceDetection(
  readFrame: () => ImageData,
  onFaceCount: (faceCount: number | null) => void,
): () => void {
  let worker: Worker;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function sendFrame(): void {
    const frame = readFrame();
    worker.postMessage(frame, [frame.data.buffer]);
  }

  function stopWorker(): void {
    clearTimeout(timeoutId);
    worker.terminate();
  }

  function handleResult(faceCount: number | null): void {
    if (faceCount === null) {
      stopWorker();
      timeoutId = setTimeout(startWorker, RETRY_DELAY_MS);
    } else {
      timeoutId = setTimeout(sendFrame, FRAME_INTERVAL_MS);
    }
    onFaceCount(faceCount);
  }

  function startWorker(): void {
    worker = new Worker(new URL('./faceDetection.worker.ts', import.meta.url), {
      type: 'module',
    });
    worker.onmessage = ({ data }: MessageEvent<number | null>) =>
      handleResult(data);
    worker.onerror = () => handleResult(null);
    sendFrame();
  }

  startWorker();
  return stopWorker;
}
