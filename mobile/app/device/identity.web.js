export const identify = () => ({
  model: navigator.userAgent.match(/(Firefox|Chrome|Safari)\/\d+/)?.[0],
  system: navigator.userAgent.match(/\((.*?)\)/)?.[1],
});
