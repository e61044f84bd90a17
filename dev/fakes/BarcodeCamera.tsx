import JsBarcode from 'jsbarcode';
import { type CSSProperties, type ReactElement, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import type { BarcodeCameraProps, ScannedCode } from '../../src/services/fieldServices';
import { NoCameraError } from '../../src/services/NoCameraError';
import { fieldStore } from './fieldStore';

const FRAME_INTERVAL_MS = 100;
/** Like the real decoder, the fake reports a label once for each frame that shows it. */
const FRAMES_PER_LABEL = 3;

export function BarcodeCamera(props: BarcodeCameraProps): ReactElement {
  const { label, cameraState } = useStore(fieldStore);
  const reportStart = useEffectEvent(() => {
    if (cameraState === 'working') {
      props.onReady({ hasTorch: true });
    } else {
      props.onError(
        cameraState === 'missing' ? new NoCameraError() : new Error('Camera device is in use'),
      );
    }
  });
  const reportFrame = useEffectEvent((code: ScannedCode) => props.onScan(code));

  useEffect(() => reportStart(), [cameraState]);

  useEffect(() => {
    if (!label) {
      return;
    }
    const timers = Array.from({ length: FRAMES_PER_LABEL }, (_, frameIndex) =>
      setTimeout(() => reportFrame(label), frameIndex * FRAME_INTERVAL_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [label]);

  useEffect(() => () => fieldStore.setState({ label: null }), []);

  const centerColor = props.isTorchOn ? '#9aa5b5' : '#566173';
  return (
    <div
      aria-hidden
      data-testid="barcode-camera"
      style={{ ...SCENE_STYLE, background: `radial-gradient(${centerColor}, #343b49)` }}
    >
      {label && <Label text={label.rawCode.replace(/[^ -~]/g, '?')} />}
    </div>
  );
}

function Label({ text }: { text: string }): ReactElement {
  function drawBars(element: SVGSVGElement | null): void {
    if (element) {
      JsBarcode(element, text, { background: '#f3f3ec', height: 70, margin: 14 });
    }
  }
  return <svg ref={drawBars} style={LABEL_STYLE} />;
}

const LABEL_STYLE: CSSProperties = { width: '50%', maxWidth: 200, height: 'auto', borderRadius: 6 };

const SCENE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  placeItems: 'center',
};
