import { useEffect, useEffectEvent, useRef, type ReactElement, type UIEvent } from 'react';
import type { PdfViewProps } from '../../../src/services/mediaServices';
import { renderPdfPages } from './renderPdfPages';

const CONTAINER_STYLE = { flex: '1 1 0', overflowY: 'auto', padding: '12px 12px 0' } as const;

export function FakePdfView({ uri, onPageChange, onError }: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);

  const showPages = useEffectEvent((pages: HTMLCanvasElement[]) => {
    containerRef.current?.replaceChildren(...pages);
    onPageChange(1, pages.length);
  });
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    renderPdfPages(uri).then(showPages, reportError);
  }, [uri]);

  const handleScroll = ({ currentTarget }: UIEvent<HTMLDivElement>): void => {
    const { childElementCount, clientHeight, scrollHeight, scrollTop } = currentTarget;
    const scrolledFraction = scrollTop / (scrollHeight - clientHeight);
    onPageChange(1 + Math.round(scrolledFraction * (childElementCount - 1)), childElementCount);
  };

  return (
    <div
      ref={containerRef}
      role="document"
      tabIndex={0}
      style={CONTAINER_STYLE}
      onScroll={handleScroll}
    />
  );
}
