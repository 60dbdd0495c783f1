/**
 * The model: what one person did, and what the screens said about it. A deed `isShown` once it
 * looked saved, and `isRefused` once a reason was shown. One that is neither may have happened or not.
 */
export function createLedger() {
  const deeds = new Map();
  const find = (kind, mark) => deeds.get(`${kind} ${mark}`);

  return {
    find,
    all: (kind) => [...deeds.values()].filter((deed) => deed.kind === kind),
    /** Adds the deed, or gives the one that already has this mark. */
    note(kind, mark, details) {
      if (!find(kind, mark)) deeds.set(`${kind} ${mark}`, { kind, mark, ...details });
      return find(kind, mark);
    },
    /** Sign-out said that `count` things would be lost. That excuses so many of those so far. */
    warnOfLoss(count) {
      const warning = { count };
      for (const deed of deeds.values()) (deed.warnings ??= []).push(warning);
    },
  };
}

/** Whether the person was told that this deed would not reach the server, or an agent has it. Uses up a warning. */
export function takeExcuse(deed) {
  if (!deed.isShown || deed.isRefused || deed.isWithAgent) return true;
  const warning = deed.warnings?.find(({ count }) => count > 0);
  if (warning) warning.count -= 1;
  return Boolean(warning);
}
