for (const select of document.querySelectorAll('[data-suggests-time-zone]')) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const option = [...select.options].find(({ value }) => value === timeZone);
  if (option) option.selected = true;
}
