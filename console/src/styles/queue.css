.card.queue {
  padding: 0;
  container-type: inline-size;
}
.queue-line {
  display: grid;
  grid-template-columns: 196px minmax(0, 1fr) auto;
  align-items: start;
  gap: 8px 16px;
  padding: 12px 8px 12px 16px;

  & + & {
    border-top: 1px solid var(--card-border);
  }
  .what,
  .about {
    display: grid;
    justify-items: start;
    gap: 2px;
    overflow-wrap: anywhere;
  }
  .chips:empty {
    display: none;
  }
  blockquote {
    margin: 4px 0;
    padding-left: 10px;
    border-left: 2px solid var(--input-border);
  }
  .handling {
    display: flex;
    flex-wrap: wrap;
    gap: 4px;
    .plain {
      min-width: 104px;
    }
  }
  .next {
    min-width: 260px;
    margin-right: 4px;
    color: var(--link);
  }
  .notice {
    grid-column: 1 / -1;
  }

  @container (max-width: 1040px) {
    grid-template-columns: 196px minmax(0, 1fr);
    .handling {
      grid-column: 2;
    }
  }
  @container (max-width: 720px) {
    display: flex;
    flex-direction: column;
    .what {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: 8px;
    }
  }
}
