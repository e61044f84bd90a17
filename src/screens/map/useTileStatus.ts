import { useEffect, useState } from 'react';

export const TILE_TIMEOUT_MS = 10_000;

type LoadState = 'loading' | 'loaded' | 'failed';

interface TileStatus {
  /** False when the blank map replaces the tile map. */
  showsTiles: boolean;
  hasFailed: boolean;
  reportLoad: () => void;
  reportError: () => void;
  retryLoad: () => void;
}

/** A tile map that has loaded stays, also offline or when single tiles fail later. */
export function useTileStatus({
  hasTileMap,
  isOnline,
}: {
  hasTileMap: boolean;
  isOnline: boolean;
}): TileStatus {
  const [state, setState] = useState<LoadState>('loading');
  const isLoading = hasTileMap && isOnline && state === 'loading';

  useEffect(() => {
    if (isLoading) {
      const timer = setTimeout(() => setState('failed'), TILE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isLoading]);

  return {
    showsTiles: isLoading || state === 'loaded',
    hasFailed: state === 'failed',
    reportLoad: () => setState('loaded'),
    reportError: () => setState(current => (current === 'loading' ? 'failed' : current)),
    retryLoad: () => setState('loading'),
  };
}
