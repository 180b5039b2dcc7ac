import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip, Icon, IconButton, Overlay, Row } from '../..';
import type { CardImageEntry } from '../../../lib/cardPresentation';
import { createStyles } from '../../../theme';
import { useCardImage } from './useCardImage';
import { useZoom } from './useZoom';

const ZOOM_STEP = 1.6;

interface ImageViewerProps {
  images: CardImageEntry[];
  initialPath: string;
  onClose: () => void;
}

export function ImageViewer({ images, initialPath, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation(['cardDetail', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [path, setPath] = useState(initialPath);
  const [rotation, setRotation] = useState(0);
  const [{ width, height }, setViewport] = useState({ width: 0, height: 0 });
  const image = images.find((entry) => entry.path === path);
  const { uri } = useCardImage(image);
  const { gesture, zoomStyle, zoomBy } = useZoom(width, height);
  const size = rotation % 180 === 0 ? { width, height } : { width: height, height: width };

  return (
    <Overlay label={t('images.viewer')} onClose={onClose}>
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row style={styles.toolbar}>
          <IconButton icon="close" color="onAppBar" label={t('common:actions.close')} onPress={onClose} />
          <Row gap="none">
            <IconButton
              icon="remove"
              color="onAppBar"
              label={t('images.zoomOut')}
              onPress={() => zoomBy(1 / ZOOM_STEP)}
            />
            <IconButton icon="add" color="onAppBar" label={t('images.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
            <IconButton
              icon="refresh"
              color="onAppBar"
              label={t('images.rotate')}
              onPress={() => setRotation(rotation + 90)}
            />
          </Row>
        </Row>
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
            style={styles.viewport}
          >
            <Animated.View style={[styles.canvas, zoomStyle]}>
              {uri ? (
                <Image
                  source={{ uri }}
                  aria-label={image?.label}
                  resizeMode="contain"
                  style={[size, { transform: [{ rotate: `${rotation}deg` }] }]}
                />
              ) : (
                <Icon name="image-outline" size={48} color="onAppBarMuted" />
              )}
            </Animated.View>
          </View>
        </GestureDetector>
        {images.length > 1 && (
          <Row gap="sm" isWrapping style={styles.choices}>
            {images.map((entry) => (
              <Chip
                key={entry.path}
                label={entry.label}
                isSelected={entry === image}
                onPress={() => setPath(entry.path)}
              />
            ))}
          </Row>
        )}
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  viewer: { flex: 1, backgroundColor: colors.viewer },
  toolbar: { justifyContent: 'space-between', padding: spacing.sm },
  viewport: { flex: 1, overflow: 'hidden' },
  canvas: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  choices: { justifyContent: 'center', padding: spacing.md },
}));
