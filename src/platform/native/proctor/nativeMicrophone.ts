import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import { calculateLevelDbfs } from '../../audioLevel';
import type { CaptureSource } from '../../captureSources';

/** Five mono buffers a second. */
const BUFFER_OPTIONS = {
  sampleRate: 16_000,
  bufferLength: 3_200,
  channelCount: 1,
};

/** Reduces each PCM buffer to a level. File output is never enabled, so no audio is stored. */
export function createNativeMicrophone(): CaptureSource {
  let recorder: AudioRecorder | null = null;

  return {
    async open(listener) {
      // `measurement` turns off the automatic gain control that would distort the level on iOS.
      AudioManager.setAudioSessionOptions({
        iosCategory: 'playAndRecord',
        iosMode: 'measurement',
        iosOptions: ['defaultToSpeaker'],
      });
      await AudioManager.setAudioSessionActivity(true);

      recorder ??= new AudioRecorder();
      recorder.onError(() =>
        listener({
          type: 'deviceState',
          device: 'microphone',
          isWorking: false,
        }),
      );
      const subscription = recorder.onAudioReady(BUFFER_OPTIONS, ({ buffer }) =>
        listener({
          type: 'audioLevel',
          levelDbfs: calculateLevelDbfs(buffer.getChannelData(0)),
        }),
      );
      const result =
        subscription.status === 'error' ? subscription : await recorder.start();
      if (result.status === 'error') {
        throw new Error(`AudioRecorder failed to start: ${result.message}`);
      }
      listener({ type: 'deviceState', device: 'microphone', isWorking: true });
    },

    async close() {
      recorder?.clearOnAudioReady();
      recorder?.clearOnError();
      await recorder?.stop();
      await AudioManager.setAudioSessionActivity(false);
    },
  };
}
