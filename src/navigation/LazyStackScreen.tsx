// The phone's bundle is on the device, so only the web version has a download to defer.
export { StackScreen as LazyStackScreen } from './StackScreen';
