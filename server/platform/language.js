/** Spanish when an Accept-Language header ranks it above English; otherwise English. */
export function languageOf(header) {
  if (!header) return 'en';
  let best = { language: 'en', weight: 0 };
  for (const range of header.toLowerCase().split(',')) {
    const match = /^\s*(en|es)\b[^;]*(?:;\s*q=([\d.]+))?/.exec(range);
    const weight = Number(match?.[2] ?? 1);
    if (match && weight > best.weight) best = { language: match[1], weight };
  }
  return best.language;
}
