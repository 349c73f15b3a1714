const form = document.querySelector('form');
const emailInput = document.getElementById('email');
const passwordInput = document.getElementById('password');
const passwordToggle = document.getElementById('password-toggle');

// Carries the typed address to the next form.
emailInput?.addEventListener('input', () => {
  for (const link of document.querySelectorAll('a[href*="login_hint="]')) {
    const url = new URL(link.href);
    url.searchParams.set('login_hint', emailInput.value);
    link.href = url.href;
  }
});

passwordToggle?.addEventListener('click', () => {
  const shouldShow = passwordInput.type === 'password';
  passwordInput.type = shouldShow ? 'text' : 'password';
  passwordToggle.setAttribute('aria-pressed', String(shouldShow));
});

// A double tap would consume a single-use link and then show it as expired.
form?.addEventListener('submit', () => form.setAttribute('aria-busy', 'true'));
window.addEventListener('pageshow', () => form?.removeAttribute('aria-busy'));
