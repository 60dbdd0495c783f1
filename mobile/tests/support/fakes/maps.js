import { Component } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export const Marker = (props) => <View testID="marker" {...props} />;
export const Circle = (props) => <View testID="circle" {...props} />;
export const Polyline = (props) => <View testID="line" {...props} />;

export default class MapView extends Component {
  fitToCoordinates() {}

  render() {
    return <View testID="google-map" {...this.props} />;
  }
}
