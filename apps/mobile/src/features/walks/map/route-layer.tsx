import { splitIntoSegments, type Coordinates } from '@libreta/domain';
import Constants from 'expo-constants';
import { AppleMaps, GoogleMaps, type CameraPosition, type Coordinates as MapCoordinates } from 'expo-maps';
import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { ColorSchemeContext, useColors } from '../../../ui';
import { useTranslate } from '../translations';
import type { RouteLayerProps } from './route-layer.types';
import { SvgRouteLayer } from './svg-route-layer';
import { getAppleZoom, getGoogleZoom, type Viewport } from './viewport';

const LINE_WIDTH = 4;
const IS_IOS = Platform.OS === 'ios';

function toMapCoordinates({ lat, lng }: Coordinates): MapCoordinates {
  return { latitude: lat, longitude: lng };
}

function toCameraPosition(viewport: Viewport): CameraPosition {
  return { coordinates: toMapCoordinates(viewport.center), zoom: (IS_IOS ? getAppleZoom : getGoogleZoom)(viewport) };
}

function NativeRouteLayer({ points, viewport, isLive }: RouteLayerProps): ReactNode {
  const t = useTranslate();
  const colors = useColors();
  const schemeName = use(ColorSchemeContext) === 'dark' ? 'DARK' : 'LIGHT';
  const appleMapRef = useRef<AppleMaps.MapView>(null);
  const googleMapRef = useRef<GoogleMaps.MapView>(null);
  // Google's camera cannot be moved until its map has loaded.
  const [isMapReady, setIsMapReady] = useState(IS_IOS);
  // A change of the `cameraPosition` prop resets the camera, so later moves go through the ref.
  const [initialViewport] = useState(viewport);
  useEffect(() => {
    if (!isMapReady || viewport === initialViewport) return;
    appleMapRef.current?.setCameraPosition(toCameraPosition(viewport));
    // The next point or a touch would cancel an animation, and expo-maps leaves that rejection unhandled.
    googleMapRef.current?.setCameraPosition({ ...toCameraPosition(viewport), duration: 0 });
  }, [isMapReady, viewport, initialViewport]);

  const mapProps = {
    style: StyleSheet.absoluteFill,
    cameraPosition: toCameraPosition(initialViewport),
    markers: [
      { id: 'start', title: t('startMarker'), point: points[0] },
      { id: 'end', title: t(isLive ? 'positionMarker' : 'endMarker'), point: points.at(-1) },
    ].map(({ point = viewport.center, ...marker }) => ({ ...marker, coordinates: toMapCoordinates(point) })),
    polylines: splitIntoSegments(points).map((segment, index) => ({
      id: String(index),
      coordinates: segment.map(toMapCoordinates),
      color: colors.brandText,
      // Google Maps takes physical pixels.
      width: IS_IOS ? LINE_WIDTH : PixelRatio.getPixelSizeForLayoutSize(LINE_WIDTH),
    })),
    properties: { selectionEnabled: false },
  };
  return IS_IOS ? (
    <AppleMaps.View
      {...mapProps}
      ref={appleMapRef}
      colorScheme={AppleMaps.MapColorScheme[schemeName]}
      uiSettings={{ myLocationButtonEnabled: false, togglePitchEnabled: false, scaleBarEnabled: true }}
    />
  ) : (
    <GoogleMaps.View
      {...mapProps}
      ref={googleMapRef}
      colorScheme={GoogleMaps.MapColorScheme[schemeName]}
      uiSettings={{ myLocationButtonEnabled: false, mapToolbarEnabled: false, zoomControlsEnabled: false }}
      onMapLoaded={() => setIsMapReady(true)}
    />
  );
}

/** Google Maps cannot be used in an Android build that has no API key. */
export function RouteLayer(props: RouteLayerProps): ReactNode {
  const hasNativeMap = IS_IOS || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return hasNativeMap ? <NativeRouteLayer {...props} /> : <SvgRouteLayer {...props} />;
}
