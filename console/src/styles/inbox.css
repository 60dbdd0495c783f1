.inbox {
  /* It fills what the page leaves, however long its lists are. */
  contain: size;
  flex: 1;
  grid-template-rows: minmax(0, 1fr);
  align-items: stretch;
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
    .row {
      row-gap: 0;
    }
  }
}

.messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 16px;
  overflow-y: auto;
  outline-offset: -2px;
  scroll-padding-top: 60px;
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

.unsent {
  display: flex;
  flex-direction: column;
  align-items: end;
  gap: 6px;
  img {
    display: block;
    max-width: min(220px, 100%);
    max-height: 165px;
    margin: 4px 0;
    border-radius: 12px;
  }
  svg {
    vertical-align: -2px;
  }
  .problem {
    color: var(--error);
    text-align: right;
  }
}

.to-unread {
  z-index: 1;
  display: flex;
  justify-content: end;
  height: 0;
  /* A message that arrives in view is unread for an instant. */
  animation: hold-back 0.6s step-end;
  .button {
    margin: 8px 16px 0;
    border-radius: 22px;
    color: var(--link);
    box-shadow: 0 4px 12px rgb(59 59 59 / 12%);
  }
}

@keyframes hold-back {
  from {
    visibility: hidden;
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

/* No room beside the thread, so the service becomes a strip above it. */
@media (max-width: 1300px) {
  .thread {
    display: flex;
    flex-direction: column;
  }
  .conversation {
    flex: 1;
    min-height: 0;
  }
  .attached {
    flex: none;
    flex-direction: row;
    align-items: center;
    order: -1;
    width: 100%;
    margin: 0 0 12px;
    padding: 8px 16px;
    h2 {
      flex: 1;
      font-size: 14px;
      line-height: 18px;
    }
    .facts,
    .loading {
      display: none;
    }
  }
}

@media (max-width: 760px) {
  .inbox {
    contain: none;
    grid-template-rows: auto;
  }
  .thread {
    height: max(420px, 100vh - 32px);
  }
}
