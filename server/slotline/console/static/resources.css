.resource-name {
  display: flex;
  align-items: center;
  gap: var(--space-3);
}

.resource-name > div {
  min-width: 0;
}

.resource-location {
  min-width: 7.5rem;
}

.resource-groups .choices {
  grid-template-columns: minmax(0, 1fr);
}

.resource-tags {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-1);
}

.resource-columns {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(18rem, 1fr);
  align-items: start;
  gap: var(--space-4);
}

.resource-photo {
  display: grid;
  place-items: center;
  width: 100%;
  aspect-ratio: 16 / 9;
  border-radius: var(--radius-large);
  object-fit: cover;
}

.resource-photo .icon {
  width: 3rem;
  height: 3rem;
}

.icon-picker {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(var(--target-size), 1fr));
  gap: var(--space-2);
}

.icon-picker label {
  position: relative;
  display: grid;
  place-items: center;
  height: var(--target-size);
  border-radius: var(--radius-medium);
  background: var(--color-brand-tint);
  color: var(--color-link);
  font-weight: 700;
  cursor: pointer;
}

.icon-picker .icon {
  width: 1.5rem;
  height: 1.5rem;
}

.icon-picker label:first-child {
  grid-column: span 2;
}

.icon-picker label:hover {
  box-shadow: inset 0 0 0 1px var(--color-outline);
}

.icon-picker label:has(:checked) {
  background: var(--color-bar-approved);
  color: var(--color-on-bar-approved);
}

.icon-picker label:has(:focus-visible) {
  outline: 2px solid var(--color-link);
  outline-offset: 2px;
}

.opening-week {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  gap: var(--space-2) var(--space-4);
}

.opening-hours:has([value='always']:checked) .opening-week {
  display: none;
}

.opening-day {
  display: contents;
}

.opening-day .field {
  display: grid;
  grid-column: 1;
  grid-template-columns: 6rem minmax(0, 1fr);
  align-items: center;
}

.opening-day .field-messages,
.opening-scale {
  grid-column: 2;
}

.opening-bar {
  width: 100%;
  height: 1.5rem;
  margin-top: calc((var(--control-height) - 1.5rem) / 2);
  border-radius: var(--radius-small);
  background: var(--color-brand-tint);
  fill: var(--color-bar-approved);
}

.opening-scale {
  display: flex;
  justify-content: space-between;
}

.opening-week > p {
  grid-column: 1 / -1;
}

.qr-sheet {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(21rem, 100%), 1fr));
  gap: var(--space-4);
}

.qr-label {
  display: grid;
  grid-template-columns: min(9rem, 42%) minmax(0, 1fr);
  align-items: center;
  gap: var(--space-3);
  padding: var(--space-3);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-large);
  background: var(--color-card);
  break-inside: avoid;
}

.qr-label .segno {
  display: block;
  border-radius: var(--radius-small);
}

.qr-label figcaption {
  display: flex;
  flex-direction: column;
  gap: var(--space-1);
}

.qr-label strong {
  font: var(--font-heading);
}

.qr-label-instruction {
  color: var(--color-secondary-text);
  font: var(--font-caption);
}

.qr-label-brand {
  display: flex;
  align-items: center;
  gap: var(--space-1);
  color: var(--color-link);
  font-weight: 700;
}

.qr-label-brand .icon {
  color: var(--color-action);
}

@media screen and (max-width: 72rem) {
  .resource-columns {
    grid-template-columns: minmax(0, 1fr);
  }

  .resource-photo {
    max-width: 24rem;
  }
}

@media screen and (max-width: 44rem) {
  .opening-week {
    grid-template-columns: minmax(0, 1fr);
  }

  .opening-day .field {
    grid-template-columns: 5.5rem minmax(0, 1fr);
  }

  .opening-bar,
  .opening-scale {
    display: none;
  }
}

/* Two columns of five fit both A4 and Letter. */
@media print {
  .page:has(.qr-sheet) .page-header {
    display: none;
  }

  .qr-sheet {
    grid-template-columns: repeat(2, 88mm);
    gap: 3mm;
  }

  .qr-label {
    min-height: 47mm;
    border: 1px dashed var(--color-outline);
  }
}
