import { type ReactNode, useEffect } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { usePhotoHistory } from '../../../shared/photos/usePhotoHistory';
import { DeletedPropagationState } from '../../../shared/propagations/DeletedPropagationState';
import type { ScreenProps } from '../../../shared/routes';
import { FIXED_COLORS } from '../../../shared/theme/colors';
import { ThemeContext, THEMES } from '../../../shared/theme/theme';
import { QueryContent } from '../../../shared/ui/states/QueryContent';
import { PhotoViewer } from '../components/PhotoViewer';
import { ViewerTopBar } from '../components/ViewerTopBar';

/** The background is black in both themes. */
export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactNode {
  const history = usePhotoHistory(route.params.propagationId);
  const isEmpty = history.data?.photos.length === 0;

  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  function closeViewer(): void {
    navigation.goBack();
  }

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      {history.isSuccess && history.data ? (
        <PhotoViewer
          {...history.data}
          initialPhotoId={route.params.photoId}
          onClose={closeViewer}
        />
      ) : (
        <ThemeContext value={THEMES.dark}>
          <ViewerTopBar onClose={closeViewer} />
          <QueryContent query={history} skeletonHeights={[]}>
            {() => <DeletedPropagationState />}
          </QueryContent>
        </ThemeContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: FIXED_COLORS.viewerBackground },
});
