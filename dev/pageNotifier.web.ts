import { createBufferedEvent } from '../src/platform/bufferedEvent';
import type {
  NotificationPermission,
  NotificationTarget,
  Notifier,
} from '../src/platform/Notifier';

const DISPLAY_DURATION_MS = 15_000;
const GRANTED: NotificationPermission = {
  status: 'granted',
  needsAlarmPermission: false,
};
const BANNER_STYLE = `
  position: fixed; top: 12px; right: 12px; z-index: 10000; display: grid; gap: 4px;
  width: min(366px, 100vw - 24px); padding: 14px 16px; border: 0; border-radius: 16px;
  background: #1a1a2e; color: white; box-shadow: 0 8px 24px #0006;
  font: 14px/1.4 system-ui; text-align: left; cursor: pointer`;

/** The development server has no service worker, so this draws each push as a banner in the page. */
export function createPageNotifier(): Notifier {
  const openEvent = createBufferedEvent<NotificationTarget>();
  const banner = document.createElement('button');
  banner.style.cssText = BANNER_STYLE;
  let timerId: number | undefined;

  return {
    getPermission: async () => GRANTED,
    requestPermission: async () => GRANTED,
    openSettings: null,
    async showMessage({ title, body, target }) {
      const heading = document.createElement('strong');
      heading.textContent = title;
      banner.replaceChildren(heading, body);
      banner.onclick = () => {
        banner.remove();
        openEvent.emit(target);
      };
      document.body.append(banner);
      window.clearTimeout(timerId);
      timerId = window.setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
    },
    replaceReminders: async () => {},
    clearNotifications: async () => banner.remove(),
    onOpen: openEvent.subscribe,
  };
}
