/* On a phone, `pointerEvents: 'none'` covers all descendants, and a safe area pads only at an edge. */
[data-testid='toasts'] > div > div {
  padding: 0 !important;
  pointer-events: none !important;
}
