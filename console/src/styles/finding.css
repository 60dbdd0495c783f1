.sidebar .finder-button {
  justify-content: start;
  gap: 12px;
  padding: 0 12px;
  color: var(--secondary-text);
  kbd {
    margin-left: auto;
    padding: 0 8px;
    border-radius: 6px;
    background: var(--tonal);
    font: inherit;
  }
}

/* Held at the top, so that the box stays put while the results grow. */
dialog:has(.finder) {
  width: min(720px, 100vw - 32px);
  max-height: 84vh;
  margin-top: 8vh;
}
.finder {
  [role='listbox'] {
    max-height: calc(84vh - 200px);
    overflow-y: auto;
  }
  .group-name {
    padding: 8px 12px 4px;
  }
  [role='option'] {
    min-height: 44px;
    padding: 6px 12px;
    border-radius: 12px;
    cursor: pointer;
    overflow-wrap: anywhere;
    scroll-margin-top: 32px;
    &:hover {
      background: var(--tonal);
    }
    &[aria-selected='true'] {
      background: var(--brand-tint);
    }
  }
}

.service-filters {
  grid-template-columns: repeat(auto-fit, minmax(144px, 1fr));
}
