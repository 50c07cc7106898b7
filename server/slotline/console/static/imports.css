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
  display: flex;
  flex-wrap: wrap;
}

.import-options .field {
  flex: 1 1 9rem;
  max-width: 16rem;
}

.import-options .button {
  margin-left: auto;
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
  margin-block: -0.625rem;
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

/* Only a word that is wider than this breaks. */
.import-value {
  max-width: 18rem;
}

.import-details {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-2) var(--space-6);
}

.import-rows del {
  margin-right: var(--space-1);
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
  display: block;
  width: fit-content;
  max-width: 16rem;
}

.import-result .tag + .tag {
  margin-top: var(--space-1);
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

.import-totals .stat {
  grid-row: span 2;
}

@media screen and (max-width: 44rem) {
  .import-rows [data-prefix] {
    font-weight: 700;
  }

  .import-rows [data-prefix]::before {
    content: attr(data-prefix) ' ';
  }

  .import-options .field {
    max-width: none;
  }

  .import-options .button,
  .import-actions .row,
  .import-actions .button {
    flex-grow: 1;
  }

  .page .import-totals .stat {
    padding-inline: var(--space-2);
    text-align: center;
  }
}

.import-progress {
  position: fixed;
  z-index: 1;
  right: clamp(var(--space-4), 4vw, 3rem);
  bottom: 6rem;
  width: min(22rem, 100vw - 2rem);
  border-color: var(--color-brand);
  background: var(--color-brand);
  color: var(--color-on-brand);
  font-weight: 500;
}

.import-progress progress {
  width: 100%;
  margin-top: var(--space-2);
  accent-color: var(--color-action);
}

/* Without a value, the bar keeps the browser's animation. */
.import-progress progress[value] {
  height: var(--space-2);
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-brand-selection);
  appearance: none;
}

.import-progress progress[value]::-webkit-progress-bar {
  background: none;
}

.import-progress progress[value]::-webkit-progress-value {
  background: var(--color-action);
}

.import-progress progress[value]::-moz-progress-bar {
  background: var(--color-action);
}
