import { mapColours } from '@freight/domain/atlas/mapColours';
import { useEffect, useMemo, useRef, useState } from 'react';
import MapView, { Marker, PROVIDER_GOOGLE, Polyline } from 'react-native-maps';
import { DestinationMark, OriginMark, StopMark, TruckMark } from './marks';
import { MAP_PADDING, visiblePoints } from './mapView';

const DASHES = 16;
const CENTRE = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

// Google's own dash pattern is in pixels on Android and in metres on iOS, so each dash is a line.
function dashesBetween(from, to) {
  const along = (share) => ({
    latitude: from.lat + (to.lat - from.lat) * share,
    longitude: from.lng + (to.lng - from.lng) * share,
  });
  return Array.from({ length: DASHES }, (_, index) => [
    along((index + 0.2) / DASHES),
    along((index + 0.8) / DASHES),
  ]);
}

export function GoogleMap({ view, origin, destination, path, position, stops }) {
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

  // Finer than a pixel, to leave some detail for a pinch.
  const driven = useMemo(() => visiblePoints(path, view, 0.25).map(toCoordinate), [path, view]);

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
      {dashesBetween(origin, destination).map((dash, index) => (
        <Polyline key={index} coordinates={dash} strokeColor={mapColours.route} strokeWidth={2} />
      ))}
      {driven.length > 1 && (
        <Polyline coordinates={driven} strokeColor={mapColours.driven} strokeWidth={4} zIndex={1} />
      )}
      <Marker coordinate={toCoordinate(origin)} title={origin.name} anchor={CENTRE}>
        <OriginMark />
      </Marker>
      <Marker coordinate={toCoordinate(destination)} title={destination.name} anchor={CENTRE}>
        <DestinationMark />
      </Marker>
      {stops.map((stop, index) => (
        <Marker key={index} coordinate={toCoordinate(stop)} anchor={CENTRE}>
          <StopMark />
        </Marker>
      ))}
      {position && (
        <Marker coordinate={toCoordinate(position)} anchor={CENTRE} zIndex={1}>
          <TruckMark />
        </Marker>
      )}
    </MapView>
  );
}
