import { useEffect, useRef } from 'react';
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { t } from '../i18n';
import type { Point } from '../rules/coordinates';

interface Props {
  pin: Point | undefined;
  onDrop(pin: Point): void;
}

const streetLevel = { latitudeDelta: 0.01, longitudeDelta: 0.01 };

export function PinMap({ pin, onDrop }: Props) {
  const map = useRef<MapView>(null);
  const [latitude, longitude] = [pin?.lat, pin?.lon];
  useEffect(() => {
    if (latitude !== undefined && longitude !== undefined)
      map.current?.animateCamera({ center: { latitude, longitude } });
  }, [latitude, longitude]);

  // Google's map view crashes without a key.
  if (!process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY) return null;

  const coordinate = pin && { latitude: pin.lat, longitude: pin.lon };
  const drop = ({ nativeEvent: { coordinate: at } }: { nativeEvent: { coordinate: LatLng } }) =>
    onDrop({ lat: at.latitude, lon: at.longitude });
  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={t('eventForm.map')}
      initialRegion={coordinate && { ...coordinate, ...streetLevel }}
      onPress={drop}
      style={{ height: 240 }}
    >
      {coordinate ? <Marker coordinate={coordinate} draggable onDragEnd={drop} /> : null}
    </MapView>
  );
}
