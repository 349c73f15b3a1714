* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--secondary);
  outline-offset: 2px;
}

body {
  background: var(--surface);
  color: var(--text-primary);
  font:
    1rem/1.45 'Atkinson Hyperlegible Next',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  height: 196px;
  padding-bottom: 104px;
  background:
    url('mountains.svg') center bottom / 780px 120px repeat-x,
    var(--header-gradient);
  color: var(--header-text);
  font-size: 32px;
  font-weight: 700;
}

main {
  margin: -24px auto 0;
  padding: 24px 24px 32px;
  border-radius: 24px;
  background: var(--surface);
}

h1 {
  font-size: 1.75rem;
  line-height: 1.15;
}

strong {
  color: var(--text-primary);
}

.description {
  margin: 8px 0 24px;
  color: var(--text-secondary);
}

.note,
.divider {
  margin-top: 24px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-align: center;
}

.divider {
  display: flex;
  align-items: center;
  gap: 12px;
}

.divider::before,
.divider::after {
  content: '';
  flex: 1;
  border-top: 1px solid var(--outline);
}

.icon {
  flex: none;
  width: 1.45em;
  height: 1.45em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.badge {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: 16px;
  border-radius: 16px;
  font-size: 20px;
}

.badge.info {
  background: var(--secondary-container);
  color: var(--secondary);
}

.badge.warning {
  background: var(--warning-container);
  color: var(--warning);
}

.invitation-code {
  padding: 16px 8px;
  border-radius: 16px;
  background: var(--surface-variant);
  font-weight: 700;
  letter-spacing: 0.06em;
  text-align: center;
  text-transform: uppercase;
}

.invitation-code dt {
  color: var(--text-secondary);
  font-size: 0.75rem;
}

.invitation-code dd {
  font-size: 2rem;
  letter-spacing: 0.1em;
  -webkit-user-select: all;
  user-select: all;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

@media (min-width: 520px) {
  body {
    background: var(--background);
  }

  main {
    max-width: 440px;
    margin-bottom: 32px;
    padding: 32px;
    border: 1px solid var(--outline);
  }
}
