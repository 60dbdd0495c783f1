import { t } from '../../content/index.js';

/** A failure that the app expects. It has a `code`, and a `message` fit to show. */
export class Problem extends Error {}

/** Anything else that is thrown is the app's own fault, and waiting will not mend it. */
export const isBug = (error) => !(error instanceof Problem);

/** `{code, message}` to show for whatever was thrown. */
export const explain = (error) =>
  isBug(error)
    ? { code: 'bug', message: t('problems.bug') }
    : { code: error.code, message: error.message };

/** A rule said no, on the server or on the phone. Sending the same thing again will not help. */
export class Refusal extends Problem {
  constructor({ code, message = t(`messages.${code}`), fields, status }) {
    super(message);
    Object.assign(this, { code, fields, status });
  }
}

/** The server's verdict is unknown: no answer, a stranger's answer, or "try later". */
export class NoAnswer extends Problem {
  code = 'no_answer';

  constructor({ cause, retryAfterMs = 0 } = {}) {
    super(t('problems.noAnswer'), { cause });
    this.retryAfterMs = retryAfterMs;
  }
}

/** The phone could not write, so nothing was saved. */
export class NotSaved extends Problem {
  code = 'not_saved';

  constructor(cause) {
    super(t('problems.notSaved'), { cause });
  }
}

export class SessionClosed extends Problem {
  code = 'session_closed';

  constructor() {
    super(t('problems.signedOut'));
  }
}

/** Throws the verdict of a domain rule, which is a message code or null. */
export function refuseWith(code) {
  if (code) throw new Refusal({ code });
}
