import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import { useServices } from '../../hooks/useRuntime';
import { createThemedStyles, useTheme } from '../../theme';

interface CameraPreviewProps {
  /** False shows only the silhouette. */
  isLive?: boolean;
  style?: StyleProp<ViewStyle>;
}

// It has no props, so no render of a parent reaches the platform's camera view.
const LiveImage = memo((): ReactElement => {
  const { Preview } = useServices().proctor;
  return <Preview />;
});

/** The front camera's image, over a silhouette that shows until the first frame. */
export function CameraPreview({
  isLive = true,
  style,
}: CameraPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('proctoring.previewLabel')}
      style={[styles.frame, style]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="xMidYMax meet"
      >
        <Ellipse
          cx={50}
          cy={45}
          rx={17}
          ry={22}
          fill={colors.cameraSilhouette}
        />
        <Ellipse
          cx={50}
          cy={104}
          rx={33}
          ry={30}
          fill={colors.cameraSilhouette}
        />
      </Svg>
      {isLive && <LiveImage />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.cameraBackdrop },
}));
