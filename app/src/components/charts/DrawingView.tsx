import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { FONT } from '../../constants/type';
import type { Drawing } from './shapes';

/** Decoration for screen readers: whatever holds it says the same in words. */
export const DrawingView = memo(function DrawingView({ drawing }: { drawing: Drawing }) {
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Svg width={drawing.width} height={drawing.height}>
        {drawing.paths.map((path, index) => (
          <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...path} />
        ))}
        {drawing.labels.map(({ text, ...label }, index) => (
          <Text key={index} fontFamily={FONT.regular} {...label}>
            {text}
          </Text>
        ))}
      </Svg>
    </View>
  );
});
