import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { lightColors, useTheme, type Colors } from '../../theme';
import { Icon } from '../Icon';

const VIEW_BOX = { width: 200, height: 168 };
const BADGE = { x: 148, y: 130, iconSize: 26 };
const ANSWER_ROW_POSITIONS = [48, 76, 104];

export interface IllustrationProps {
  /** Drawn on the round badge, to say what the state is about. */
  icon: LucideIcon;
  badgeColor?: keyof Colors['solid'];
  width?: number;
}

/** An answer sheet with a badge. The sheet is white in both themes. */
export function Illustration({
  icon,
  badgeColor = 'navy',
  width = VIEW_BOX.width,
}: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const scale = width / VIEW_BOX.width;
  const iconPosition = {
    left: (BADGE.x - BADGE.iconSize / 2) * scale,
    top: (BADGE.y - BADGE.iconSize / 2) * scale,
  };
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width={width}
        height={VIEW_BOX.height * scale}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Circle cx={100} cy={84} r={82} fill={colors.illustrationHalo} />
        <Rect
          x={49}
          y={26}
          width={88}
          height={118}
          rx={12}
          fill={colors.primary}
          transform="rotate(-9 93 85)"
        />
        <Rect
          x={56}
          y={20}
          width={92}
          height={122}
          rx={11}
          fill={lightColors.surface}
          stroke={lightColors.text}
          strokeWidth={2.5}
        />
        {ANSWER_ROW_POSITIONS.map((y, index) => (
          <G key={y}>
            <Circle
              cx={76}
              cy={y}
              r={6.5}
              fill={index === 1 ? colors.primary : lightColors.surface}
              stroke={lightColors.text}
              strokeWidth={2.2}
            />
            <Rect
              x={90}
              y={y - 3}
              width={42}
              height={6}
              rx={3}
              fill={lightColors.border}
            />
          </G>
        ))}
        <Path
          d="m15 42 4 9 9 4-9 4-4 9-4-9-9-4 9-4zM181 22l2.8 6.2L190 31l-6.2 2.8L181 40l-2.8-6.2L172 31l6.2-2.8z"
          fill={colors.primary}
        />
        <Circle
          cx={BADGE.x}
          cy={BADGE.y}
          r={26}
          fill={colors.solid[badgeColor]}
          stroke={colors.onSolid}
          strokeWidth={3}
        />
      </Svg>
      <View style={[styles.icon, iconPosition]}>
        <Icon
          icon={icon}
          size={BADGE.iconSize * scale}
          color={colors.onSolid}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  icon: { position: 'absolute' },
});
