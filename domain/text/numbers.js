// Building a NumberFormat is slow on Hermes, and a list formats hundreds of values.
const built = new Map();

function formatIn(locale, options, value) {
  const key = locale + JSON.stringify(options);
  if (!built.has(key)) built.set(key, new Intl.NumberFormat(locale, options));
  return built.get(key).format(value);
}

export function numberFormats({ language, region }) {
  const locale = `${language}-${region.country}`;

  const number = (value, decimals = 0) =>
    formatIn(locale, { maximumFractionDigits: decimals }, value);

  const spanishSignOf = (currency) =>
    formatIn(`es-${region.country}`, { style: 'currency', currency }, 0).replace(/[\d\s.,]/g, '');

  /** The region's currency has its sign, and any other its code. Cents appear when there are some. */
  function money(amount, currency = region.currency) {
    const decimals = Number.isInteger(Number(amount)) ? 0 : 2;
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    const spelled = (currencyDisplay) =>
      formatIn(locale, { style: 'currency', currency, currencyDisplay, ...digits }, Number(amount));
    if (currency !== region.currency) return spelled('code');
    // Hermes ignores `narrowSymbol`, and in English writes "COP 900". Spanish knows the local sign.
    return spelled('narrowSymbol').replace(
      /^(-?)[A-Z]{3}\s?/,
      (_, minus) => minus + spanishSignOf(currency),
    );
  }

  const distance = (km, decimals = km < 10 ? 1 : 0) => `${number(km, decimals)} km`;
  const roughDistance = (km) => `~${distance(km, 0)}`;

  return {
    number,
    money,
    weight: (kg) => `${number(kg)} kg`,
    distance,
    roughDistance,
    loadedDistance: ({ distanceKm, isDistanceApproximate }, decimals) =>
      isDistanceApproximate ? roughDistance(distanceKm) : distance(distanceKm, decimals),
  };
}
