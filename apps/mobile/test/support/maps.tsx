import { Component } from 'react';
import { View } from 'react-native';

export default class MapView extends Component {
  animateToRegion() {}
  fitToCoordinates() {}
  render() {
    return <View {...this.props} />;
  }
}

export { View as Circle, View as Marker, View as Polygon, View as Polyline };
