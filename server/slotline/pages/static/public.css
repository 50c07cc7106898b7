.card-page .button {
  min-height: 3.375rem;
}

.card-page h1 {
  font-size: clamp(1.5rem, 7vw, 1.875rem);
  line-height: 1.2;
}

.input:read-only {
  border-color: transparent;
  background: var(--color-brand-tint);
}

.lead {
  display: flex;
  align-items: center;
  gap: var(--space-4);
}

.lead > p {
  min-width: 0;
}

.sign-in-details {
  padding: var(--space-3) var(--space-4);
  border-radius: var(--radius-large);
  background: var(--color-brand-tint);
}

.sign-in-details dt {
  color: var(--color-secondary-text);
  font: var(--font-caption);
}

.sign-in-details dd {
  font-weight: 700;
  overflow-wrap: anywhere;
}

.sign-in-details dd + dt {
  margin-top: var(--space-3);
}

.selectable {
  user-select: all;
}

.page-footer {
  padding-top: var(--space-4);
  border-top: 1px solid var(--color-divider);
}

.day-bar {
  width: 100%;
  height: 1.25rem;
}

.day-bar rect {
  rx: 6px;
}

.day-bar-track {
  fill: var(--color-brand-tint);
}

.day-bar-approved {
  fill: var(--color-bar-approved);
}

.day-bar-selection {
  fill: var(--color-action);
}
