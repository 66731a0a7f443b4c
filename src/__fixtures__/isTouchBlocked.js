import {TouchBlocker} from '../components';

const isActiveBlocker = node =>
  node.type === TouchBlocker && node.children.length > 0;

/** Whether a TouchBlocker covers `element`. `fireEvent` does no hit testing. */
export function isTouchBlocked(element) {
  const {parent} = element;
  if (!parent) {
    return false;
  }
  const laterSiblings = parent.children.slice(
    parent.children.indexOf(element) + 1,
  );
  return laterSiblings.some(isActiveBlocker) || isTouchBlocked(parent);
}
