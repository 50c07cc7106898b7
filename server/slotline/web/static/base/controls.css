.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-2);
  min-height: var(--control-height);
  padding: var(--space-2) 1.125rem;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-medium);
  background: var(--color-card);
  color: var(--color-link);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  border-color: var(--color-outline);
}

.button:active {
  opacity: 0.75;
}

.button-primary {
  border-color: var(--color-action);
  background: var(--color-action);
  color: var(--color-on-action);
}

.button-primary:hover {
  border-color: var(--color-accent);
}

.button-danger {
  color: var(--color-danger);
}

.button-destructive {
  border-color: var(--color-danger);
  background: var(--color-danger);
  color: var(--color-card);
}

.button-plain {
  padding-inline: var(--space-3);
  border-color: transparent;
  background: none;
}

.button:disabled {
  border-color: var(--color-disabled);
  background: var(--color-disabled);
  color: var(--color-on-disabled);
  cursor: not-allowed;
}

.button[aria-busy='true'] .icon {
  display: none;
}

.button[aria-busy='true']::before {
  content: '';
  width: 1rem;
  height: 1rem;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

@media (prefers-reduced-motion: no-preference) {
  .button[aria-busy='true']::before {
    animation: rotate 0.8s linear infinite;
  }
}

@keyframes rotate {
  to {
    rotate: 360deg;
  }
}

.field {
  display: flex;
  flex-direction: column;
  gap: 0.375rem;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.field > label,
.field > legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 500;
}

.field > legend {
  margin-bottom: 0.375rem;
}

.input {
  width: 100%;
  min-width: 0;
  min-height: var(--control-height);
  padding: 0.625rem 0.875rem;
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-medium);
  background: var(--color-card);
  color: var(--color-text);
  font: inherit;
}

.input::placeholder {
  color: var(--color-secondary-text);
}

.input:focus-visible {
  outline: 2px solid var(--color-link);
  outline-offset: -1px;
}

.input[aria-invalid='true'] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
  box-shadow: inset 0 0 0 1px var(--color-danger);
}

.input:disabled {
  background: var(--color-disabled);
  color: var(--color-on-disabled);
}

textarea.input {
  resize: vertical;
}

.input::file-selector-button {
  margin-right: var(--space-3);
  padding: var(--space-2) var(--space-4);
  border: 0;
  border-radius: var(--radius-small);
  background: var(--color-brand-tint);
  color: var(--color-link);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

.select {
  position: relative;
}

.select .input {
  padding-right: 2.5rem;
  text-overflow: ellipsis;
  appearance: none;
}

.select .icon {
  position: absolute;
  top: calc(50% - 0.625rem);
  right: var(--space-3);
  color: var(--color-secondary-text);
  pointer-events: none;
}

input[type='checkbox'],
input[type='radio'] {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  margin: 0;
  accent-color: var(--color-bar-approved);
}

.choice {
  display: flex;
  gap: var(--space-3);
  min-height: var(--target-size);
  padding-block: var(--space-3);
  cursor: pointer;
}

.choice .caption {
  display: block;
}

.field-error {
  color: var(--color-danger);
  font: var(--font-caption);
  font-weight: 500;
}

/* iOS zooms the page when a field with smaller text takes the focus. */
@media (pointer: coarse) {
  .input {
    font-size: 1rem;
  }
}
