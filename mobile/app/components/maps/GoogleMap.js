import { MAP_PADDING, visiblePoints } from '@freight/domain/atlas/mapView';
import { mapColours } from '@freight/domain/atlas/mapColours';
import { kmBetween } from '@freight/domain/distance';
import { palette } from '@freight/domain/palette';
import { splitPath } from '@freight/domain/tracking/path';
import { Fragment, useEffect, useMemo, useRef, useState } from 'react';
import MapView, { Circle, Marker, PROVIDER_GOOGLE, Polyline } from 'react-native-maps';
import { groupTrucks } from './groupTrucks';
import { DestinationMark, GroupMark, OriginMark, TruckMark } from './marks';

const DASHES = 16;
const GAP_DASH_PIXELS = 10;
const CENTRE = { x: 0.5, y: 0.5 };
const STOP_RADIUS = 5;
const MARK_DRAWN_MS = 1000;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

// Google's own dash pattern is in pixels on Android and in metres on iOS, so each dash is a line.
function dashesBetween(from, to, count = DASHES) {
  const along = (share) => ({
    latitude: from.lat + (to.lat - from.lat) * share,
    longitude: from.lng + (to.lng - from.lng) * share,
  });
  return Array.from({ length: count }, (_, index) => [
    along((index + 0.2) / count),
    along((index + 0.8) / count),
  ]);
}

// As many pieces as there are dashes, so that the map keeps its children when the road arrives.
function piecesOf(road) {
  const startOf = (piece) => Math.floor((piece * (road.length - 1)) / DASHES);
  return Array.from({ length: DASHES }, (_, piece) =>
    road.slice(startOf(piece), startOf(piece + 1) + 2).map(toCoordinate),
  );
}

function drivenLines(path, view) {
  const { roads, gaps } = splitPath(path);
  const dashesOf = ([from, to]) =>
    dashesBetween(from, to, Math.ceil((kmBetween(from, to) * view.pixelsPerKm) / GAP_DASH_PIXELS));
  // Finer than a pixel, to leave some detail for a pinch.
  const seen = roads.map((road) => visiblePoints(road, view, 0.25).map(toCoordinate));
  return [...seen.filter((line) => line.length > 1), ...gaps.flatMap(dashesOf)];
}

// For as long as it tracks a marker's view, iOS draws it again in every frame.
function Pinned({ at, ...props }) {
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(true), MARK_DRAWN_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker coordinate={toCoordinate(at)} anchor={CENTRE} tracksViewChanges={!isDrawn} {...props} />
  );
}

/**
 * Children come and go only at the end of the list, which `zIndex` also orders. On Android one that
 * is inserted takes the place of the next, which is then missing after a visit to another screen.
 */
function Ground({ view, children }) {
  const map = useRef(null);
  const [isReady, setReady] = useState(false);
  const { south, north, west, east } = view.bounds;

  useEffect(() => {
    if (!isReady) return;
    const corners = [
      { latitude: south, longitude: west },
      { latitude: north, longitude: east },
    ];
    map.current.fitToCoordinates(corners, { edgePadding: MAP_PADDING, animated: false });
  }, [isReady, south, north, west, east]);

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={view.size}
      initialRegion={{
        latitude: (south + north) / 2,
        longitude: (west + east) / 2,
        latitudeDelta: north - south,
        longitudeDelta: east - west,
      }}
      onMapReady={() => setReady(true)}
      // One finger scrolls the page; two zoom the map.
      scrollEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {children}
    </MapView>
  );
}

function Route({ view, origin, destination, road, path, position, stops }) {
  const driven = useMemo(() => drivenLines(path, view), [path, view]);
  return (
    <Ground view={view}>
      {(road ? piecesOf(road) : dashesBetween(origin, destination)).map((line, index) => (
        <Polyline key={index} coordinates={line} strokeColor={mapColours.route} strokeWidth={2} />
      ))}
      <Pinned at={origin} title={origin.name} zIndex={1}>
        <OriginMark />
      </Pinned>
      <Pinned at={destination} title={destination.name} zIndex={1}>
        <DestinationMark />
      </Pinned>
      <Pinned at={position ?? origin} opacity={position ? 1 : 0} zIndex={2}>
        <TruckMark />
      </Pinned>
      <Fragment key={driven.length}>
        {driven.map((line, index) => (
          <Polyline
            key={index}
            coordinates={line}
            strokeColor={mapColours.driven}
            strokeWidth={4}
            lineCap="butt"
            zIndex={2}
          />
        ))}
        {stops.map((stop, index) => (
          <Circle
            key={index}
            center={toCoordinate(stop)}
            radius={(STOP_RADIUS / view.pixelsPerKm) * 1000}
            fillColor={mapColours.stop}
            strokeColor={palette.card}
            zIndex={2}
          />
        ))}
      </Fragment>
    </Ground>
  );
}

// A marker is a picture taken once, so a new caption needs a new marker.
function Trucks({ view, trucks, onChoose }) {
  const groups = useMemo(() => groupTrucks(trucks, view), [trucks, view]);
  return (
    <Ground view={view}>
      <Fragment key={groups.map(({ caption }) => caption).join()}>
        {groups.map((group, index) => (
          <Pinned key={index} at={group.at} onPress={() => onChoose(group.ids)}>
            <GroupMark group={group} />
          </Pinned>
        ))}
      </Fragment>
    </Ground>
  );
}

export const GOOGLE_MAPS = { route: Route, trucks: Trucks };
