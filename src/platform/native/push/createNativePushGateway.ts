import type { PushGateway } from '../../PushGateway';
import { createApnsGateway } from './apnsGateway';
import NativeUnifiedPushAndroid from './specs/NativeUnifiedPushAndroid';
import { createUnifiedPushGateway } from './unifiedPushGateway';

export function createNativePushGateway(): PushGateway {
  return NativeUnifiedPushAndroid
    ? createUnifiedPushGateway(NativeUnifiedPushAndroid)
    : createApnsGateway();
}
