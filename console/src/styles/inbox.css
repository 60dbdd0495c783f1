.inbox {
  grid-template-rows: minmax(0, 1fr);
  align-items: stretch;
  height: calc(100vh - 108px);
  min-height: 420px;
  .picker {
    flex: 1;
    max-height: none;
  }
}

.thread {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr) auto;
  > .notice {
    grid-area: 1 / 1 / auto / -1;
    margin-bottom: 12px;
  }
  > .card {
    grid-row: 2;
  }
}

.attached {
  align-self: start;
  width: 232px;
  max-height: 100%;
  margin-left: 12px;
  overflow-y: auto;
  .facts > div {
    grid-template-columns: 1fr;
    gap: 0;
  }
}

.conversation {
  display: flex;
  flex-direction: column;
  padding: 0;
  > header {
    min-height: 69px;
    padding: 12px 16px;
    border-bottom: 1px solid var(--card-border);
  }
}

.messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 16px;
  overflow-y: auto;
  outline-offset: -2px;
  ol {
    display: flex;
    flex-direction: column;
    gap: 8px;
  }
  .subject {
    align-self: center;
  }
}

.bubble {
  align-self: start;
  max-width: 80%;
  padding: 10px 14px;
  border-radius: 20px 20px 20px 6px;
  background: var(--tonal);
  small {
    display: block;
    font-size: 11px;
    text-align: right;
    opacity: 0.85;
  }
  .photo {
    width: 220px;
    max-width: 100%;
    margin: 4px 0;
  }
  &.own {
    align-self: end;
    border-radius: 20px 20px 6px;
    background: var(--own-bubble);
    color: var(--card);
  }
}

.reply {
  padding: 12px 16px;
  border-top: 1px solid var(--card-border);
  img {
    max-width: 160px;
    max-height: 72px;
    border: 1px solid var(--card-border);
    border-radius: 8px;
  }
  textarea {
    max-height: 160px;
    field-sizing: content;
    resize: none;
  }
}
.reply-line {
  display: flex;
  align-items: end;
  gap: 8px;
}
