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

/* React Native's defaults for the twins in components/ui. `:where` lets any class overrule them. */
:where(.view) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  box-sizing: border-box;
  min-width: 0;
  min-height: 0;
  border: 0 solid;
}

[data-touches='box-none'] > * {
  pointer-events: auto;
}

[data-touches='none'],
[data-touches='box-none'] {
  pointer-events: none;
}

:where(.text) {
  box-sizing: border-box;
  min-width: 0;
  max-width: 100%;
  overflow-wrap: break-word;
}

input:focus-visible,
textarea:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}
