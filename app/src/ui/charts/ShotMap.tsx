import { RINK } from '@hockey/core/game/rink';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { buildShotMapOption, type MappedShot } from './buildShotMapOption';
import { Chart } from './Chart';
import { Rink } from './Rink';

const ASPECT_RATIO = RINK.length / RINK.width;

/** The whole rink with shot density and one marker for each shot. */
export function ShotMap({ shots, label }: { shots: MappedShot[]; label: string }): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const option = useMemo(() => buildShotMapOption(shots, colors, width), [shots, colors, width]);
  const borderRadius = (width * RINK.cornerRadius) / RINK.length;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.map}
    >
      <View style={StyleSheet.absoluteFill}>
        <Rink view="full" />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.chart, { borderRadius }]}>
        {width > 0 && <Chart option={option} width={width} height={width / ASPECT_RATIO} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { width: '100%', aspectRatio: ASPECT_RATIO },
  chart: { overflow: 'hidden', pointerEvents: 'none' },
});
