import { test } from 'node:test';
import { LIMITS } from '@freight/domain/limits';

import { makeJpeg } from '../support/client.js';
import { DAY } from '../support/fixtures.js';
import { startMarketplace } from '../support/marketplace.js';
import { driverOnTrip } from '../support/signedInPhone.js';
import { waitFor } from '../support/waitFor.js';

const { server, make } = await startMarketplace();
const { clock } = server;

test('acknowledged work is kept for a week, within its space, and makes way on a full phone', async (t) => {
  const { phone, service } = await driverOnTrip(t, make, 'assigned', { now: clock.now });
  const { hardware } = phone;
  async function sendPhoto() {
    const mediaId = await phone.commands.media.keep(
      phone.snap(Buffer.concat([makeJpeg()], 100_000)),
    );
    await phone.commands.chat.send({ mediaIds: [mediaId], serviceId: service.id });
    await phone.untilSent();
    return mediaId;
  }
  const untilKept = (ids) => waitFor(() => [...hardware.keptFiles.keys()].join() === ids.join());
  const { acknowledgedBytes } = LIMITS;
  t.after(() => Object.assign(LIMITS, { acknowledgedBytes }));

  const first = await sendPhoto();
  clock.advance(6.9 * DAY);
  const second = await sendPhoto();
  await untilKept([first, second]);
  clock.advance(0.2 * DAY);
  const third = await sendPhoto();
  await untilKept([second, third]);

  LIMITS.acknowledgedBytes = 250_000;
  const fourth = await sendPhoto();
  await untilKept([third, fourth]);

  hardware.beforeWrite = () => (hardware.isDiskFull = hardware.keptFiles.size >= 2);
  await untilKept([await sendPhoto()]);
});
