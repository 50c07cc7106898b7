.filter-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: var(--space-3);
}

.filter-bar > .field {
  flex: 1 1 8.5rem;
  max-width: 16rem;
}

.filter-bar > .search-field {
  flex: 3 1 13rem;
  max-width: none;
}

/* Above three or more filters, the search field takes a row of its own. */
@media (max-width: 76rem) {
  .filter-bar:has(> .field:nth-child(4)) > .search-field {
    flex-basis: 100%;
  }
}

.search-field > div {
  position: relative;
}

.search-field .icon {
  position: absolute;
  top: calc(50% - 0.625rem);
  left: var(--space-3);
  color: var(--color-secondary-text);
  pointer-events: none;
}

.search-field .input {
  padding-left: 2.5rem;
}

.table-container {
  position: relative;
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;
}

.table :is(th, td) {
  padding: 0.625rem var(--space-2);
  text-align: left;
}

.table thead th {
  color: var(--color-secondary-text);
  font: var(--font-overline);
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.table thead a {
  display: inline-flex;
  align-items: center;
  gap: var(--space-1);
  margin-block: -0.625rem;
  padding-block: 0.625rem;
  color: inherit;
  text-decoration: none;
}

.table thead :is(a:hover, [aria-sort]) {
  color: var(--color-link);
}

.table thead .icon {
  width: 0.875rem;
  height: 0.875rem;
}

.table tbody tr {
  border-top: 1px solid var(--color-divider);
}

.table tbody tr:has(.selection :checked) {
  background: var(--color-brand-tint);
}

.table tbody a:not(.button) {
  font-weight: 500;
  text-decoration: none;
}

.table tbody a:not(.button):hover {
  text-decoration: underline;
}

.table .numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.table .selection {
  width: 2.25rem;
}

.table .selection input {
  display: block;
}

.nowrap {
  white-space: nowrap;
}

.pagination {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-2);
}

.pagination > .caption {
  margin-right: auto;
}

/* Each row becomes a block of labelled values, under the links that sort them. */
@media screen and (max-width: 44rem) {
  .filter-bar > .field {
    max-width: none;
  }

  .filter-bar > .button {
    flex: 1 1 8.5rem;
  }

  .table,
  .table tbody {
    display: block;
  }

  .table thead,
  .table thead tr {
    display: flex;
    flex-wrap: wrap;
    column-gap: var(--space-4);
  }

  .table thead tr {
    flex-grow: 1;
  }

  .table thead th {
    padding-inline: 0;
  }

  .table thead th:not(:has(a, input)) {
    position: absolute;
    clip-path: inset(50%);
  }

  .table thead .selection {
    order: 1;
    width: auto;
    margin-left: auto;
  }

  /* Widened into the card's padding, so that a selected row's tint surrounds its text. */
  .table-container {
    margin-inline: calc(-1 * var(--space-2));
    padding-inline: var(--space-2);
  }

  .table tbody tr {
    position: relative;
    display: block;
    padding-block: var(--space-2);
  }

  .table tbody tr:has(.selection :checked) {
    margin-inline: calc(-1 * var(--space-2));
    padding-inline: var(--space-2);
  }

  .table tbody :is(th, td) {
    display: block;
    padding: 0.125rem 0;
    text-align: left;
    white-space: normal;
    overflow-wrap: anywhere;
  }

  .table tbody .numeric {
    text-align: left;
  }

  .table tbody [data-label] {
    position: relative;
    padding-left: 38%;
  }

  .table tbody [data-label]::before {
    content: attr(data-label);
    float: left;
    width: 58%;
    margin-left: -61.3%;
    color: var(--color-secondary-text);
    font: var(--font-caption);
    line-height: 1.3125rem;
  }

  .table tbody [data-label]::after {
    content: '';
    display: block;
    clear: left;
  }

  .table tbody [data-blank] {
    display: none;
  }

  .table tbody .selection {
    float: right;
    width: auto;
    padding-left: var(--space-3);
  }
}
