import { calculateLevelDbfs } from '../../src/platform/audioLevel';
import type { CaptureSource } from '../../src/platform/captureSources';

/** With the browser's processing on, a -12 dBFS tone reads about -22 dBFS. */
const AUDIO_CONSTRAINTS = {
  autoGainControl: false,
  noiseSuppression: false,
  echoCancellation: false,
};
const LEVEL_INTERVAL_MS = 200;
/** About 170 ms at 48 kHz. */
const WINDOW_SAMPLE_COUNT = 8_192;

/** Reads the level of the live signal. Nothing is recorded. */
export function createBrowserMicrophone(): CaptureSource {
  let stream: MediaStream | null = null;
  let audioContext: AudioContext | null = null;
  let intervalId: ReturnType<typeof setInterval> | undefined;

  return {
    async open(listener) {
      stream = await navigator.mediaDevices.getUserMedia({
        audio: AUDIO_CONSTRAINTS,
      });
      // Created after the stream: a page that is capturing needs no user gesture to run audio.
      audioContext = new AudioContext();
      const analyser = new AnalyserNode(audioContext, {
        fftSize: WINDOW_SAMPLE_COUNT,
      });
      audioContext.createMediaStreamSource(stream).connect(analyser);

      const samples = new Float32Array(WINDOW_SAMPLE_COUNT);
      intervalId = setInterval(() => {
        analyser.getFloatTimeDomainData(samples);
        listener({
          type: 'audioLevel',
          levelDbfs: calculateLevelDbfs(samples),
        });
      }, LEVEL_INTERVAL_MS);

      const reportState = (isWorking: boolean): void =>
        listener({ type: 'deviceState', device: 'microphone', isWorking });
      for (const track of stream.getTracks()) {
        track.onmute = () => reportState(false);
        track.onunmute = () => reportState(true);
        track.onended = () => reportState(false);
      }
      reportState(true);
    },

    async close() {
      clearInterval(intervalId);
      stream?.getTracks().forEach(track => track.stop());
      stream = null;
      await audioContext?.close();
      audioContext = null;
    },
  };
}
