/* On a phone, `pointerEvents: 'none'` covers all descendants, and a safe area pads only at an edge. */
[data-testid='toasts'] > div > div {
  padding: 0 !important;
  pointer-events: none !important;
}

/* The toast library positions its containers against the window in a browser only. */
[data-testid='toasts'] > div {
  position: absolute !important;
}
