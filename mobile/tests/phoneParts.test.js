// Parts that only a phone runs, and that need no server.
import { LIMITS } from '@freight/domain/limits';
import { DEFAULT_REGION, regionDateTime } from '@freight/domain/region';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image, Modal } from 'react-native';
import MapView from 'react-native-maps';
import { WebView } from 'react-native-webview';
import { describePicture, testCard } from '../../tests/support/pictures';
import { RouteMap } from '../app/components/maps/RouteMap';
import { PhotoViewer } from '../app/components/photos/PhotoViewer';
import { SignaturePad } from '../app/components/photos/SignaturePad';
import { PAGE_SCRIPT } from '../app/components/photos/signaturePage';
import { TrucksMap } from '../app/components/trucks/TrucksMap';
import { config } from '../app/config';
import { formatMoney } from '../app/content/format';
import { pickFromGallery } from '../app/device/photos/gallery';
import { finishPhoto } from '../app/device/photos/processing';
import { hardware, resetHardware } from './support/hardware';

const BOGOTA = { name: 'Bogotá', lat: 4.61, lng: -74.08 };
const CALI = { name: 'Cali', lat: 3.44, lng: -76.52 };
const IBAGUE = { lat: 4.44, lng: -75.23 };

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

afterEach(() => {
  jest.restoreAllMocks();
  resetHardware();
});

const route = (props) => <RouteMap origin={BOGOTA} destination={CALI} label="Route" {...props} />;

async function showRoute({ hasMapsKey, position = IBAGUE }) {
  jest.replaceProperty(config, 'hasMapsKey', hasMapsKey);
  render(route({ position }));
  await act(async () => {});
  fireEvent(screen.getByLabelText('Route'), 'layout', { nativeEvent: { layout: { width: 358 } } });
}

test("with a key, Google's map marks the ends and the truck, and fits them once it is ready", async () => {
  const fit = jest.spyOn(MapView.prototype, 'fitToCoordinates');
  await showRoute({ hasMapsKey: true });
  const map = await screen.findByTestId('google-map');
  expect(map.props.provider).toBe('google');
  expect(screen.getAllByTestId('marker').map(({ props }) => props.coordinate)).toEqual(
    [BOGOTA, CALI, IBAGUE].map(coordinateOf),
  );
  expect(fit).not.toHaveBeenCalled();

  fireEvent(map, 'mapReady');
  expect(fit.mock.calls.map(([corners]) => corners)).toEqual([[CALI, BOGOTA].map(coordinateOf)]);
});

test("as a trip goes on, Google's map gains children only at the end of its list", async () => {
  await showRoute({ hasMapsKey: true, position: null });
  const layerOf = ({ props }) => props.zIndex ?? 0;
  const children = () =>
    screen.getAllByTestId(/^(marker|line|circle)$/).sort((a, b) => layerOf(a) - layerOf(b));
  const truck = () => screen.getAllByTestId('marker')[2].props;
  const atFirst = children();
  expect(truck().opacity).toBe(0);

  const line = [BOGOTA, IBAGUE, CALI].map(({ lat, lng }) => [lat, lng]);
  screen.rerender(route({ line, position: IBAGUE, path: [BOGOTA, IBAGUE], stops: [IBAGUE] }));
  expect(children().map((child) => atFirst.indexOf(child))).toEqual([...atFirst.keys(), -1, -1]);
  const road = screen.getAllByTestId('line').filter((child) => layerOf(child) === 0);
  expect([road[0], road.at(-1)].map(({ props }) => props.coordinates)).toEqual([
    [BOGOTA, IBAGUE].map(coordinateOf),
    [IBAGUE, CALI].map(coordinateOf),
  ]);
  expect(truck()).toMatchObject({ opacity: 1, coordinate: coordinateOf(IBAGUE) });

  const path = [BOGOTA, IBAGUE, { ...CALI, isAfterGap: true }];
  screen.rerender(route({ line, position: CALI, path, stops: [IBAGUE] }));
  const added = children().slice(atFirst.length);
  expect(added.some((child) => atFirst.includes(child))).toBe(false);
  // The road, the stop, and the gap's dashes.
  expect(added.length).toBeGreaterThan(6);
  await waitFor(() => expect(truck().tracksViewChanges).toBe(false));
});

test('the hour after midnight is 00, also where the engine calls it 24', () => {
  expect(regionDateTime('2030-03-16T05:15:00Z', DEFAULT_REGION)).toBe('2030-03-16T00:15');
});

test("Google's map of 200 trucks has few markers, which between them choose each truck once", async () => {
  jest.replaceProperty(config, 'hasMapsKey', true);
  const trucks = Array.from({ length: 200 }, (_, id) => ({
    id,
    vehicle: { plate: `ABC${id + 100}` },
    position: { lat: 2 + (id % 20) / 3, lng: -77 + id / 40 },
  }));
  const chosen = [];
  render(<TrucksMap trucks={trucks} onChoose={(ids) => chosen.push(...ids)} />);
  await act(async () => {});
  const frame = screen.getByLabelText('Map of your trucks');
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 358 } } });
  const markers = await screen.findAllByTestId('marker');
  expect(markers.length).toBeLessThan(20);
  for (const marker of markers) fireEvent.press(marker);
  expect(chosen.sort((a, b) => a - b)).toEqual([...trucks.keys()]);
});

test("without a key the outline map is drawn, and Google's view is never mounted", async () => {
  await showRoute({ hasMapsKey: false });
  const pin = (name) => screen.findByTestId(`map-${name}`, { includeHiddenElements: true });
  const lefts = [];
  for (const name of ['destination', 'truck', 'origin']) {
    lefts.push((await pin(name)).props.style[1].left);
  }
  expect(lefts).toEqual([...new Set(lefts)].sort((a, b) => a - b));
  expect(screen.queryAllByTestId('google-map').length).toBe(0);
});

test("the viewer names its photo, and closes by its button and by Android's Back", async () => {
  jest.spyOn(Image, 'getSizeWithHeaders').mockImplementation((_uri, _, done) => done(120, 160));
  const onClose = jest.fn();
  render(<PhotoViewer uri="file:///a.jpg" title="Delivery" caption="Today" onClose={onClose} />);
  await screen.findByText('Today');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalledTimes(1);
  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(onClose).toHaveBeenCalledTimes(2);
});

test('the signature pad takes neither an empty page nor one tap, and has its page lay the paper', () => {
  const [pad, onProblem] = [{ current: null }, jest.fn()];
  render(<SignaturePad ref={pad} onProblem={onProblem} />);
  pad.current.submit();
  hardware.signature = { strokes: [{ points: [{ x: 80, y: 80 }] }] };
  pad.current.submit();
  expect(onProblem.mock.calls).toEqual([['empty'], ['tooLittle']]);
  expect(screen.UNSAFE_getByType(WebView).props.injectedJavaScript).toBe(PAGE_SCRIPT);
});

test.each([
  ['User rejected permissions', 'galleryDenied'],
  ['No Activity found to handle Intent', 'galleryDenied'],
  ['write failed: ENOSPC (No space left on device)', 'storageFull'],
  ['Failed to read picked image', 'notAPicture'],
])('a gallery that fails with "%s" is explained as %s', async (message, code) => {
  hardware.pickFromGallery = () => Promise.reject(new Error(message));
  await expect(pickFromGallery()).rejects.toMatchObject({ code });
});

test('a photo too heavy at every quality shrinks until it fits, and leaves nothing behind', async () => {
  const source = 'file:///cache/Camera/heavy.jpg';
  hardware.files.set(source, testCard({ width: 240, height: 320 }));
  // A lower limit runs the same loop on a picture that is quick to encode.
  jest.replaceProperty(LIMITS, 'photoBytes', 2000);

  const uri = await finishPhoto(source);
  const { width, height, corners } = describePicture(hardware.files.get(uri));
  expect(hardware.files.get(uri).length).toBeLessThanOrEqual(2000);
  expect(height).toBeLessThan(320);
  expect(width / height).toBeCloseTo(0.75, 1);
  expect(corners).toEqual(['red', 'green', 'blue', 'yellow']);
  expect([...hardware.files.keys()]).toEqual([source, uri]);
  expect(hardware.bitmapsHeld).toBe(0);
});

test('pay has its sign, as in a browser, though Hermes ignores narrowSymbol', () => {
  expect(formatMoney('2500000')).toBe('$2,500,000');
  expect(formatMoney('900', 'USD')).toMatch(/^USD\s900$/);
});
