/** Nothing wakes a closed page. */
export const wakeUps = {
  onWake() {},
  async request() {},
  async cancel() {},
};
