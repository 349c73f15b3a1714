label {
  display: block;
  margin: 16px 0 4px;
  font-size: 0.875rem;
  font-weight: 700;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--input-outline);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
}

input:focus-visible {
  outline-offset: -1px;
}

input[readonly] {
  border-color: transparent;
  background: var(--surface-variant);
  text-overflow: ellipsis;
}

input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

.password-field {
  position: relative;
}

.password-field input {
  padding-right: 56px;
}

.password-field button {
  position: absolute;
  inset: 2px 2px 2px auto;
  display: grid;
  place-items: center;
  width: 48px;
  border: 0;
  border-radius: 10px;
  background: none;
  color: var(--text-secondary);
  font: inherit;
  cursor: pointer;
}

.password-field button[aria-pressed='true'] {
  background: var(--secondary-container);
  color: var(--secondary);
}

.hint,
.error {
  display: flex;
  gap: 8px;
  margin-top: 8px;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.error {
  color: var(--error);
}

.link {
  display: flex;
  align-items: center;
  width: fit-content;
  min-height: 48px;
  margin-left: auto;
  color: var(--secondary);
  font-size: 0.875rem;
  font-weight: 700;
  text-decoration: none;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 56px;
  margin-top: 12px;
  padding: 8px 16px;
  border: 0;
  border-radius: 28px;
  background: var(--primary);
  color: var(--surface);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.outlined {
  border: 1px solid var(--outline);
  background: none;
  color: var(--text-primary);
}

form :not(.link) + .button {
  margin-top: 24px;
}

.button:active,
.link:active {
  opacity: 0.7;
}

form[aria-busy] .button {
  opacity: 0.7;
  pointer-events: none;
}
