/*
 * In a browser the navigator hides the screens underneath with `display: none`. A list there measures
 * its rows as zero high, and so mounts all of them. This hides a screen, or a closed sheet, and keeps
 * its layout, which also makes it quick to show again.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  pointer-events: none;
}
