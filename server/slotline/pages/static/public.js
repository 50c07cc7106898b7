// The server checks this too, but its answer cannot keep what was typed.
document.querySelector('[data-mismatch-message]')?.addEventListener('input', (event) => {
  const form = event.currentTarget;
  const { password, repeated_password: repeatedPassword } = form.elements;
  const isMismatch = password.value !== repeatedPassword.value;
  repeatedPassword.setCustomValidity(isMismatch ? form.dataset.mismatchMessage : '');
});

// A second tap would find the link used, and hide the page that says the password was saved.
document.addEventListener('submit', (event) => {
  const button = event.target.querySelector('button');
  if (button.ariaBusy) event.preventDefault();
  button.ariaBusy = 'true';
});

// The browser can restore a page as it was left, with its button still busy.
window.addEventListener('pageshow', () => {
  document.querySelector('[aria-busy]')?.removeAttribute('aria-busy');
});
