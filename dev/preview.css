/* On a phone, `pointerEvents: 'none'` covers all descendants, and a safe area pads only at an edge. */
[data-testid='toasts'] > div > div {
  padding: 0 !important;
  pointer-events: none !important;
}

/* The toast library positions its containers against the window in a browser only. */
[data-testid='toasts'] > div {
  position: absolute !important;
}

/* A browser scrolls `overflow: hidden` to reveal a focused control, which would displace the sheet. */
div:has(> [data-testid='map']),
[data-testid='map'] ~ div:last-child {
  overflow: clip !important;
}
