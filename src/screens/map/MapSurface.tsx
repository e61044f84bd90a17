import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/ui';
import { useServices } from '../../context/RuntimeContext';
import { useNetworkState } from '../../hooks/useNetwork';
import type { MapProps } from '../../services/fieldServices';
import { spacing, useTheme } from '../../theme';
import type { MapCamera, ViewportSize } from '../../utils/mapProjection';
import { BlankMap } from './BlankMap';
import { ScaleBar } from './ScaleBar';
import { useTileStatus } from './useTileStatus';

interface MapSurfaceProps extends Omit<MapProps, 'initialCamera'> {
  /** The last idle camera. When one map replaces the other, it starts there. */
  camera: MapCamera;
  viewport: ViewportSize;
  bottomInset: number;
  /** Further notices, shown at the top. */
  children: ReactNode;
}

/** The tile map when it is available, and otherwise the blank map with a notice. */
export function MapSurface({
  camera,
  viewport,
  bottomInset,
  children,
  ...mapProps
}: MapSurfaceProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const { TileMap } = useServices();
  const { colorScheme } = useTheme();
  const { isConnected } = useNetworkState();
  const tiles = useTileStatus({ hasTileMap: TileMap !== null, isOnline: isConnected });
  return (
    <>
      {TileMap && tiles.showsTiles ? (
        <TileMap
          {...mapProps}
          initialCamera={camera}
          bottomInset={bottomInset}
          colorScheme={colorScheme}
          onLoad={tiles.reportLoad}
          onError={tiles.reportError}
        />
      ) : (
        <>
          <BlankMap {...mapProps} initialCamera={camera} viewport={viewport} />
          <ScaleBar camera={camera} bottomInset={bottomInset} />
        </>
      )}
      <View style={styles.notices}>
        {!isConnected && (
          <Banner tone="blue" icon="cloud-offline-outline" message={t('notices.offline')} />
        )}
        {isConnected && !tiles.showsTiles && (
          <Banner
            tone="blue"
            icon="map-outline"
            message={t('notices.noTiles')}
            action={
              tiles.hasFailed ? { label: t('common:retry'), onPress: tiles.retryLoad } : undefined
            }
          />
        )}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, padding: spacing.md, pointerEvents: 'box-none' },
});
