.list-item > .set-up-form {
  display: flex;
  flex-basis: 100%;
  align-items: flex-end;
  gap: var(--space-3);
  padding-bottom: var(--space-2);
}

.set-up-form .field {
  flex: 0 1 22rem;
}

@media (min-width: 44rem) {
  .set-up-form {
    padding-left: 3.75rem;
  }
}
