import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gallery, fitContainer } from 'react-native-zoom-toolkit';
import Card from '../Card';
import Photo from '../Photo';
import EmptyState from '../states/EmptyState';
import { colors } from '../themes';

const MAX_ZOOM = 4;

// The gallery pans as far as its child's edges, so the child must have the photo's own shape.
function FittedPhoto({ area, ...props }) {
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <Photo
      accessible
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={[styles.photo, fitContainer(aspectRatio, area)]}
      {...props}
    />
  );
}

// Photos to swipe through, and to zoom by a pinch or a double tap.
export default function PhotoGallery({ ref, paths, index, onIndexChange }) {
  const { t } = useTranslation();
  const [area, setArea] = useState(useWindowDimensions());
  const [failedPaths, setFailedPaths] = useState([]);

  function renderPhoto(path, position) {
    // Unmounted, so that it is fetched again when it comes back.
    if (failedPaths.includes(path)) return null;
    return (
      <FittedPhoto
        path={path}
        area={area}
        accessibilityLabel={t('photos.position', { number: position + 1, total: paths.length })}
        onError={() => setFailedPaths((others) => [...others, path])}
      />
    );
  }

  return (
    <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <Gallery
        ref={ref}
        data={paths}
        keyExtractor={(path) => path}
        renderItem={renderPhoto}
        initialIndex={index}
        maxScale={MAX_ZOOM}
        onIndexChange={onIndexChange}
      />
      {/* Over the gallery, which would take the taps of a button inside it. */}
      {failedPaths.includes(paths[index]) && (
        <Card style={styles.failure}>
          <EmptyState
            icon="image-broken-variant"
            message={t('photos.failed')}
            action={{ title: t('common.retry'), onPress: () => setFailedPaths([]) }}
          />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'center' },
  photo: { backgroundColor: colors.ink },
  failure: { position: 'absolute', alignSelf: 'center' },
});
