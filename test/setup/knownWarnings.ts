// react-native-modal calls this API whenever a modal opens, and has no option against it.
const MODAL_WARNING = 'InteractionManager has been deprecated';

const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith(MODAL_WARNING)) {
    warn(message, ...details);
  }
};
