// A phone signs in a web view. This runs that view's page, which the web build never loads.
import { expect, test } from '@playwright/test';
import pageWith from 'react-native-signature-canvas/h5/html.js';
import application from 'react-native-signature-canvas/h5/js/app.js';
import pad from 'react-native-signature-canvas/h5/js/signature_pad.js';
import { INK, signatureProblem } from '../../mobile/app/components/photos/ink.js';
import { PAGE_SCRIPT, PAGE_STYLE } from '../../mobile/app/components/photos/signaturePage.js';

const VALUES = {
  ...INK,
  style: PAGE_STYLE,
  imageType: 'image/png',
  orientation: false,
  bgWidth: 0,
  bgHeight: 0,
  overlayWidth: 0,
  overlayHeight: 0,
};

test("the phone's signature is more than a tap, in dark ink on opaque white paper", async ({
  page,
}) => {
  await page.setViewportSize({ width: 358, height: 360 });
  await page.setContent(
    pageWith(pad + application).replace(/<%(\w+)%>/g, (_, name) => VALUES[name] ?? null),
  );
  await page.addScriptTag({ content: PAGE_SCRIPT });
  await expect(page.locator('canvas')).toHaveAttribute('width', '358');
  const readStrokes = () =>
    new Promise((postMessage) => {
      globalThis.ReactNativeWebView = { postMessage };
      globalThis.getData();
    });
  const problem = async () => signatureProblem(JSON.parse(await page.evaluate(readStrokes)));
  await page.mouse.click(200, 100);
  expect(await problem()).toBe('tooLittle');
  await page.mouse.move(50, 180);
  await page.mouse.down();
  await page.mouse.move(300, 180, { steps: 10 });
  await page.mouse.up();
  expect(await problem()).toBe(null);

  const { paper, ink } = await page.evaluate(async () => {
    const picture = new globalThis.Image();
    picture.src = await new Promise((postMessage) => {
      globalThis.ReactNativeWebView = { postMessage };
      globalThis.readSignature();
    });
    await picture.decode();
    const context = new globalThis.OffscreenCanvas(picture.width, picture.height).getContext('2d');
    context.drawImage(picture, 0, 0);
    const pixel = (x, y) => [...context.getImageData(x, y, 1, 1).data];
    return { paper: pixel(20, 20), ink: pixel(150, 180) };
  });
  expect(paper).toEqual([255, 255, 255, 255]);
  expect(ink[0]).toBeLessThan(100);
});
