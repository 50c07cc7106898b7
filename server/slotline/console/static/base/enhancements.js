// Conveniences only: every page works without this script.

function foldText(text) {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Gives each cell after a row's first its column's name, which a narrow window shows. */
function labelCells(table) {
  const labels = [...table.querySelectorAll('thead th:not(.selection)')].map((header) =>
    header.querySelector('.visually-hidden') ? '' : header.textContent.trim(),
  );
  for (const row of table.querySelectorAll('tbody tr')) {
    row.querySelectorAll(':scope > :not(.selection)').forEach((cell, index) => {
      if (index > 0 && labels[index]) cell.dataset.label = labels[index];
      if (!cell.textContent.trim() && !cell.querySelector('input')) cell.dataset.blank = '';
    });
  }
}

function filterChoices(searchField) {
  const search = foldText(searchField.value.trim());
  for (const choice of searchField.closest('fieldset').querySelectorAll('.choice')) {
    choice.hidden = !foldText(choice.textContent).includes(search);
  }
}

function checkFileSize(input) {
  const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
  input.setCustomValidity(isTooLarge ? input.dataset.sizeMessage : '');
  input.reportValidity();
}

async function copyText(button) {
  await navigator.clipboard.writeText(button.dataset.copy);
  button.querySelector('span').textContent = button.dataset.copiedLabel;
}

function clearBusyButtons() {
  for (const button of document.querySelectorAll('button[aria-busy]')) {
    button.removeAttribute('aria-busy');
  }
}

document.addEventListener('input', ({ target }) => {
  if (target.matches('[data-filters-choices]')) filterChoices(target);
  if (target.matches('[data-max-bytes]')) checkFileSize(target);
  if (target.matches('[data-selects-all]')) {
    for (const checkbox of target.closest('table').querySelectorAll('tbody .selection input')) {
      checkbox.checked = target.checked;
    }
  }
});

document.addEventListener('keydown', (event) => {
  if (event.key === 'Enter' && event.target.matches('[data-filters-choices]')) {
    event.preventDefault();
  }
});

document.addEventListener('click', (event) => {
  const { target } = event;
  const copyButton = target.closest('[data-copy]');
  if (copyButton) copyText(copyButton);
  if (target.closest('[data-goes-back]')) history.back();
  if (target.closest('[data-prints]')) window.print();
  // Unlike the link, a reload repeats a failed POST with its input.
  if (target.closest('[data-reloads]')) {
    event.preventDefault();
    location.reload();
  }
});

// The server applies a repeated form once, but a secret is only in its first answer.
document.addEventListener('submit', (event) => {
  const form = event.target;
  // A field named "method" shadows `form.method`.
  if (form.getAttribute('method') !== 'post') return;
  if (form.querySelector('[aria-busy]')) event.preventDefault();
  event.submitter?.setAttribute('aria-busy', 'true');
});

window.addEventListener('pageshow', clearBusyButtons);
// The operator stopped a request, so the form is still on screen.
window.navigation?.addEventListener('navigateerror', clearBusyButtons);

document.querySelectorAll('.table').forEach(labelCells);
document.querySelector('[aria-invalid="true"]')?.focus();
