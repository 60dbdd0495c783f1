const MOST_KEPT = 500;

/** `work`, which answers from memory for arguments that it has had lately. Its answers are shared. */
export function remembering(work) {
  const answers = new Map();
  return (...args) => {
    const key = JSON.stringify(args);
    if (answers.size > MOST_KEPT) answers.clear();
    if (!answers.has(key)) answers.set(key, work(...args));
    return answers.get(key);
  };
}
