// React Navigation's web stack marks a covered screen with both of these.
const COVERED_SCREEN_SELECTOR = '[aria-hidden="true"][style*="display: none"]';

/**
 * A phone's stack keeps the layout of a covered screen. Under `display: none`,
 * FlashList measures each row as 0 points high and mounts further rows to fill
 * its window, until all are mounted or React's limit on nested updates throws.
 */
export function keepCoveredScreenLayout() {
  const style = document.createElement('style');
  style.textContent = `${COVERED_SCREEN_SELECTOR} {
    display: flex !important;
    visibility: hidden;
  }`;
  document.head.append(style);
}
