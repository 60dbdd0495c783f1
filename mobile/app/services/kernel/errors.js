import { t } from '../../content/index.js';

// Every error that a command throws has a `code`, and a `message` fit to show.

/** A rule said no, on the server or on the phone. Sending the same thing again will not help. */
export class Refusal extends Error {
  constructor({ code, message = t(`messages.${code}`), fields, status }) {
    super(message);
    Object.assign(this, { code, fields, status });
  }
}

/** The server's verdict is unknown: no answer, a stranger's answer, or "try later". */
export class NoAnswer extends Error {
  code = 'no_answer';

  constructor({ cause, retryAfterMs = 0 } = {}) {
    super(t('problems.noAnswer'), { cause });
    this.retryAfterMs = retryAfterMs;
  }
}

/** The phone could not write, so nothing was saved. */
export class NotSaved extends Error {
  code = 'not_saved';

  constructor(cause) {
    super(t('problems.notSaved'), { cause });
  }
}

export class SessionClosed extends Error {
  code = 'session_closed';

  constructor() {
    super(t('problems.signedOut'));
  }
}

/** Throws the verdict of a domain rule, which is a message code or null. */
export function refuseWith(code) {
  if (code) throw new Refusal({ code });
}
