import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import { calculateLevelDbfs } from '../../audioLevel';
import type { CaptureSource } from '../../captureSources';

/** Five mono buffers a second. */
const BUFFER_OPTIONS = {
  sampleRate: 16_000,
  bufferLength: 3_200,
  channelCount: 1,
};
/** On iOS, a call, an alarm or Siri pauses the recorder without an error, and may not resume it. */
const BUFFER_TIMEOUT_MS = 2_000;

/** Reduces each PCM buffer to a level. File output is never enabled, so no audio is stored. */
export function createNativeMicrophone(): CaptureSource {
  let recorder: AudioRecorder | null = null;
  let bufferTimer: ReturnType<typeof setTimeout> | undefined;

  return {
    async open(listener) {
      let wasWorking: boolean | undefined;

      function reportState(isWorking: boolean): void {
        if (isWorking !== wasWorking) {
          wasWorking = isWorking;
          listener({ type: 'deviceState', device: 'microphone', isWorking });
        }
      }

      function reportActivity(): void {
        clearTimeout(bufferTimer);
        bufferTimer = setTimeout(() => reportState(false), BUFFER_TIMEOUT_MS);
        reportState(true);
      }

      // `measurement` turns off the automatic gain control that would distort the level on iOS.
      AudioManager.setAudioSessionOptions({
        iosCategory: 'playAndRecord',
        iosMode: 'measurement',
        iosOptions: ['defaultToSpeaker'],
      });
      await AudioManager.setAudioSessionActivity(true);

      recorder ??= new AudioRecorder();
      recorder.onError(() => reportState(false));
      const subscription = recorder.onAudioReady(
        BUFFER_OPTIONS,
        ({ buffer }) => {
          reportActivity();
          listener({
            type: 'audioLevel',
            levelDbfs: calculateLevelDbfs(buffer.getChannelData(0)),
          });
        },
      );
      const result =
        subscription.status === 'error' ? subscription : await recorder.start();
      if (result.status === 'error') {
        throw new Error(`AudioRecorder failed to start: ${result.message}`);
      }
      reportActivity();
    },

    async close() {
      clearTimeout(bufferTimer);
      recorder?.clearOnAudioReady();
      recorder?.clearOnError();
      await recorder?.stop();
      await AudioManager.setAudioSessionActivity(false);
    },
  };
}
