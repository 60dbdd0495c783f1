/** An installed app already has all of its code. */
export async function keepOfflineCopy() {}
