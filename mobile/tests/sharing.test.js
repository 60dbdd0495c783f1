import { waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { answer, launchApp, openTab, see, tap } from './support/app';
import { hardware } from './support/hardware';
import { serverForThisFile } from './support/server';

const server = serverForThisFile();

test('an owner shares the proof and a link, revokes the link, and leaves no proof behind', async () => {
  const ana = await server.make.driverWithTruck('ana');
  const { id, offer } = await server.make.service(ana, 'delivered');
  const sendText = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await launchApp(server, { as: 'ana' });
  await openTab('My services');
  await openTab('History');
  await tap(/Delivered/);

  await tap(/Share proof of delivery/);
  await waitFor(() => expect(hardware.shared).toHaveLength(1));
  const [{ uri, mimeType, bytes }] = hardware.shared;
  expect(uri).toBe(`file:///cache/shared/full-proof-of-delivery-${offer.number}.pdf`);
  expect(mimeType).toBe('application/pdf');
  expect(bytes.toString('latin1')).toMatch(/^%PDF-.*%%EOF\n$/s);

  await tap(/Link for the customer/);
  await tap('Make a link');
  await see('Made by you');
  const [{ url }] = (await ana.ok.get(`/services/${id}/links`)).items;
  expect(sendText).toHaveBeenCalledWith({
    message: expect.stringContaining(url.slice(url.indexOf('/t/'))),
  });
  await tap('Revoke');
  await tap('Yes, revoke it');
  await see('No links yet');
  expect((await ana.ok.get(`/services/${id}/links`)).items).toEqual([]);

  await tap('Back');
  await see('Proof of delivery received');
  await tap('Back');
  await openTab('Account');
  await tap('Sign out');
  await answer('Sign out?', 'Sign out');
  await waitFor(() => expect(hardware.files.has(uri)).toBe(false));
});
