import { RINK } from '@hockey/core/game/rink';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { buildShotMapOption, type MappedShot } from './buildShotMapOption';
import { Chart } from './Chart';
import { Rink } from './Rink';

interface ShotMapProps {
  /** Oldest first. */
  shots: MappedShot[];
  label: string;
  /** `half` shows the end that is shot at, so `shots` must be of one side. */
  view?: 'full' | 'half';
}

/** The rink with the density of all shots, and markers for the latest ones. */
export function ShotMap({ shots, label, view = 'full' }: ShotMapProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const option = useMemo(
    () => buildShotMapOption(shots, { colors, width, view }),
    [shots, colors, width, view],
  );
  const widthMetres = view === 'full' ? RINK.length : RINK.width;
  const aspectRatio = widthMetres / RINK.width;
  const radius = (width * RINK.cornerRadius) / widthMetres;
  const corners =
    view === 'full'
      ? { borderRadius: radius }
      : { borderTopLeftRadius: radius, borderTopRightRadius: radius };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.map, view === 'half' && styles.halfMap, { aspectRatio }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Rink view={view} />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.chart, corners]}>
        {width > 0 && <Chart option={option} width={width} height={width / aspectRatio} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%' },
  halfMap: { maxWidth: 420, alignSelf: 'center' },
  chart: { overflow: 'hidden', pointerEvents: 'none' },
});
