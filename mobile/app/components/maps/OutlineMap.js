import { scaleBarOf, svgLine } from '@freight/domain/atlas/mapView';
import { layOutLand } from '@freight/domain/atlas/outlineScene';
import { ATLAS_CREDIT, mapColours } from '@freight/domain/atlas/mapColours';
import { TOWN_FONT_SIZE } from '@freight/domain/atlas/townLabels';
import { palette } from '@freight/domain/palette';
import { splitPath } from '@freight/domain/tracking/path';
import { Fragment, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';
import { t } from '../../content';
import { fonts } from '../../design-system';
import { Touchable } from '../base';
import { GROUP_SIZE, groupTrucks } from './groupTrucks';
import { DestinationMark, GroupMark, OriginMark, StopMark, TruckMark } from './marks';
import { END_FONT_SIZE, layOutNames, namesAround } from './outlineNames';

const PIN_BOX = 40;
const FOOTNOTE = { fontSize: 9, fill: mapColours.townName };
const ROUNDED = { strokeLinecap: 'round', strokeLinejoin: 'round' };

/** Text with a halo, so that it reads over a border or a line. `y` is its middle. */
function Name({ y, fontSize, fontFamily = fonts.regular, ...rest }) {
  const props = { y: y + fontSize * 0.35, fontSize, fontFamily, ...rest };
  return (
    <>
      <Text {...props} stroke={mapColours.home} strokeWidth={3} strokeLinejoin="round" />
      <Text {...props} />
    </>
  );
}

function Pinned({ at: { x, y }, children, testID }) {
  return (
    <View testID={testID} style={[styles.pin, { left: x - PIN_BOX / 2, top: y - PIN_BOX / 2 }]}>
      {children}
    </View>
  );
}

/** The bundled map: coast, borders and towns. It needs no key and no signal. */
function Ground({ view, towns, lines, names, children }) {
  const { width, height } = view.size;
  const { abroad, home, settlements } = useMemo(() => layOutLand(view), [view]);
  const scale = scaleBarOf(view, width / 5);

  return (
    <View style={styles.map} aria-hidden>
      <Svg width={width} height={height}>
        <Rect width={width} height={height} fill={mapColours.sea} />
        <Path d={abroad} fill={mapColours.abroad} stroke={mapColours.border} strokeWidth={0.5} />
        <Path d={home} fill={mapColours.home} stroke={mapColours.border} {...ROUNDED} />
        <Path d={settlements} fill={mapColours.settlement} />
        {lines}
        {towns.map(({ town, x, y, textX, isLeft }) => (
          <Fragment key={town.label}>
            <Circle cx={x} cy={y} r={2} fill={mapColours.town} />
            <Name
              x={textX}
              y={y}
              textAnchor={isLeft ? 'end' : 'start'}
              fontSize={TOWN_FONT_SIZE}
              fill={mapColours.townName}
            >
              {town.name}
            </Name>
          </Fragment>
        ))}
        {names}
        <Path
          d={`M12 ${height - 13}v4h${scale.width}v-4`}
          fill="none"
          stroke={mapColours.townName}
        />
        <Name x={scale.width + 18} y={height - 11} {...FOOTNOTE}>
          {`${scale.km} km`}
        </Name>
        <Name x={width - 12} y={height - 11} textAnchor="end" {...FOOTNOTE}>
          {ATLAS_CREDIT}
        </Name>
      </Svg>
      {children}
    </View>
  );
}

function Route({ view, origin, destination, road, path, position, stops }) {
  const [driven, unseen] = useMemo(() => {
    const { roads, gaps } = splitPath(path);
    return [roads, gaps].map((lines) => lines.map((line) => svgLine(line, view)).join(''));
  }, [path, view]);
  const { ends, towns } = layOutNames(view, { origin, destination, road, path, position, stops });
  const lines = (
    <>
      <Path
        testID={road ? 'map-road' : undefined}
        d={svgLine(road ?? [origin, destination], view)}
        fill="none"
        stroke={mapColours.route}
        strokeWidth={2}
        strokeDasharray={road ? undefined : '5 7'}
        {...ROUNDED}
      />
      {path.length > 1 && (
        <Path d={driven} fill="none" stroke={mapColours.driven} strokeWidth={3.5} {...ROUNDED} />
      )}
      {unseen !== '' && (
        <Path
          testID="map-gap"
          d={unseen}
          fill="none"
          stroke={mapColours.driven}
          strokeWidth={3.5}
          strokeDasharray="0.1 8"
          {...ROUNDED}
        />
      )}
    </>
  );
  const names = ends.map(({ name, x, y }, index) => (
    <Name
      key={index}
      x={x}
      y={y}
      textAnchor="middle"
      fontSize={END_FONT_SIZE}
      fontFamily={fonts.semibold}
      fill={palette.text}
    >
      {name}
    </Name>
  ));

  return (
    <Ground {...{ view, towns, lines, names }}>
      {stops.map((stop, index) => (
        <Pinned key={index} at={view.project(stop)} testID="map-stop">
          <StopMark />
        </Pinned>
      ))}
      <Pinned at={view.project(origin)} testID="map-origin">
        <OriginMark />
      </Pinned>
      <Pinned at={view.project(destination)} testID="map-destination">
        <DestinationMark />
      </Pinned>
      {position && (
        <Pinned at={view.project(position)} testID="map-truck">
          <TruckMark />
        </Pinned>
      )}
    </Ground>
  );
}

function Trucks({ view, trucks, onChoose }) {
  const groups = useMemo(() => groupTrucks(trucks, view), [trucks, view]);
  const towns = useMemo(() => namesAround(view, groups), [view, groups]);
  return (
    <>
      <Ground view={view} towns={towns} />
      {groups.map((group) => (
        <Touchable
          key={group.ids[0]}
          testID="map-trucks"
          label={t('trucks.group', { count: group.ids.length, plate: group.caption })}
          style={[
            styles.pin,
            GROUP_SIZE,
            { left: group.x - GROUP_SIZE.width / 2, top: group.y - GROUP_SIZE.height / 2 },
          ]}
          onPress={() => onChoose(group.ids)}
        >
          <GroupMark group={group} />
        </Touchable>
      ))}
    </>
  );
}

export const OUTLINE_MAPS = { route: Route, trucks: Trucks };

const styles = StyleSheet.create({
  map: { pointerEvents: 'none' },
  pin: {
    position: 'absolute',
    width: PIN_BOX,
    height: PIN_BOX,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
