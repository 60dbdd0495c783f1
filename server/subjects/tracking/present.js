/** `seenAt` is the fix's true time. The age spares the viewer trusting their own. */
export const presentPosition = ({ lat, lng, recordedAt }, seenAt, now) => ({
  lat,
  lng,
  recordedAt: new Date(recordedAt).toISOString(),
  seenAt: new Date(seenAt).toISOString(),
  ageSeconds: Math.max(0, Math.round((now - seenAt) / 1000)),
});
