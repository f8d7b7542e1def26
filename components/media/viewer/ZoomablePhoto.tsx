import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { ViewerMessage } from './ViewerMessage';
import { useZoomGesture, type ZoomOptions } from './useZoomGesture';

interface ZoomablePhotoProps extends ZoomOptions {
  uri: string;
  label: string;
}

export function ZoomablePhoto({ uri, label, ...zoomOptions }: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation('media');
  const [aspectRatio, setAspectRatio] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  const { gesture, scale, offsetX, offsetY } = useZoomGesture(zoomOptions, aspectRatio);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  if (hasFailed) return <ViewerMessage kind="unplayable" />;
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={label}
            accessibilityHint={t('viewer.zoomHint')}
            contentFit="contain"
            cachePolicy="memory"
            allowDownscaling={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            onError={() => setHasFailed(true)}
            style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
