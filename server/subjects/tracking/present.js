/** `seenAt` is the fix's time by the server's clock. The age spares the viewer trusting their own. */
export const presentPosition = ({ lat, lng, time }, seenAt, now) => ({
  lat,
  lng,
  recordedAt: new Date(time).toISOString(),
  seenAt: new Date(seenAt).toISOString(),
  ageSeconds: Math.max(0, Math.round((now - seenAt) / 1000)),
});
