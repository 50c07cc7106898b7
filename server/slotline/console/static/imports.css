.import-file {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-3);
  padding: var(--space-6) var(--space-4);
  border: 2px dashed var(--color-divider);
  border-radius: var(--radius-large);
  text-align: center;
}

.import-file .field {
  width: 100%;
  max-width: 24rem;
}

.import-fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(10.5rem, 45%), 1fr));
  align-items: end;
  gap: var(--space-3);
}

.import-options {
  grid-template-columns: repeat(auto-fill, minmax(min(13rem, 100%), 1fr));
}

.import-fields + .import-options {
  padding-top: var(--space-4);
  border-top: 1px solid var(--color-divider);
}

.import-ignored .input {
  border-style: dashed;
  color: var(--color-secondary-text);
}

.import-counts {
  display: flex;
  flex-wrap: wrap;
  column-gap: var(--space-2);
}

.import-counts a {
  display: flex;
  align-items: center;
  min-height: var(--target-size);
  text-decoration: none;
}

.import-counts a:is(:hover, [aria-current]) .tag {
  outline: 2px solid;
}

.import-rows del {
  color: var(--color-secondary-text);
}

.import-rows ins {
  font-weight: 700;
  text-decoration: none;
}

.import-invalid {
  color: var(--color-danger);
  font-weight: 700;
}

.import-result .tag {
  max-width: 20rem;
  margin-block: 0.125rem;
}

.import-actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: var(--space-3);
}

.import-actions .notice {
  flex: 1 1 18rem;
}

.stats.import-totals {
  grid-template-columns: repeat(3, minmax(0, 1fr));
}

.import-progress {
  position: fixed;
  z-index: 1;
  top: 5rem;
  left: 50%;
  width: min(24rem, 90vw);
  translate: -50%;
  border-color: var(--color-outline);
  font-weight: 500;
}

.import-progress progress {
  width: 100%;
  margin-top: var(--space-2);
  accent-color: var(--color-action);
}

/* The result and the buttons stay in view beside a wide table and below a long one. */
@media screen and (min-width: 56rem) {
  .import-rows :is(th, td):last-child {
    position: sticky;
    right: 0;
    background: var(--color-card);
  }

  .import-rows td {
    white-space: nowrap;
  }

  .import-rows td:nth-last-child(2),
  .import-result .tag {
    white-space: normal;
  }

  .import-result .tag {
    display: block;
    width: max-content;
  }

  .import-actions {
    position: sticky;
    bottom: 0;
    margin-block: calc(-1 * var(--space-3));
    padding-block: var(--space-3);
    background: var(--color-screen);
  }

  html:has(.import-actions) {
    scroll-padding-bottom: 6rem;
  }
}
