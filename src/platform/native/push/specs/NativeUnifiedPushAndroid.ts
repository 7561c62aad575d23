import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

/** Implemented by UnifiedPushModule.kt. Each event carries a push message as JSON. */
export interface Spec extends TurboModule {
  registerDevice(
    vapidPublicKey: string,
  ): Promise<{ endpoint: string; p256dh: string; auth: string }>;
  unregisterDevice(): void;
  /** Enables both events, and emits `onOpen` for a tap that came earlier. */
  startEvents(): void;
  readonly onMessage: CodegenTypes.EventEmitter<string>;
  readonly onOpen: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.get<Spec>('UnifiedPushAndroid');
