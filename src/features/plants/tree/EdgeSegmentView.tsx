import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../shared/theme/theme';
import { EDGE_STROKE_WIDTH, type EdgeSegment } from './edgeSegments';

const DASH_PATTERN = [4, 5];

export const EdgeSegmentView = memo(function EdgeSegmentView({
  segment: { path, frame, isDashed },
}: {
  segment: EdgeSegment;
}): ReactNode {
  const { colors } = useTheme();
  const { left, top, width, height } = frame;
  return (
    <View aria-hidden style={[styles.segment, frame]}>
      <Svg width={width} height={height} viewBox={`${left} ${top} ${width} ${height}`}>
        <Path
          d={path}
          fill="none"
          stroke={isDashed ? colors.secondaryText : colors.accent}
          strokeWidth={EDGE_STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={isDashed ? DASH_PATTERN : undefined}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  segment: { position: 'absolute', pointerEvents: 'none' },
});
