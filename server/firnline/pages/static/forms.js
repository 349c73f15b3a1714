const form = document.querySelector('form');
const passwordInput = document.getElementById('password');
const passwordToggle = document.getElementById('password-toggle');

passwordToggle?.addEventListener('click', () => {
  const shouldShow = passwordInput.type === 'password';
  passwordInput.type = shouldShow ? 'text' : 'password';
  passwordToggle.setAttribute('aria-pressed', String(shouldShow));
});

// A double tap would consume a single-use link and then show it as expired.
form?.addEventListener('submit', () => form.setAttribute('aria-busy', 'true'));
window.addEventListener('pageshow', () => form?.removeAttribute('aria-busy'));
