import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../context/AccountContext';
import type { ScannedCode } from '../../services/fieldServices';
import { normalizeCode } from '../../utils/barcodes';
import { Text } from '../ui';
import { ScannerSheet } from './ScannerSheet';

interface SingleScanSheetProps {
  isOpen: boolean;
  title: string;
  /** Receives the normalised code. */
  onScan: (code: string) => void;
  onClose: () => void;
}

/** Reads one code and closes. */
export function SingleScanSheet({ onScan, ...sheetProps }: SingleScanSheetProps): ReactElement {
  const { t } = useTranslation('scan');
  const { serverUrl, services } = useAccount();
  // One frame can hold several codes, which all arrive before the next render.
  const hasScanned = useRef(false);

  useEffect(() => {
    if (sheetProps.isOpen) {
      hasScanned.current = false;
    }
  }, [sheetProps.isOpen]);

  function handleCode({ rawCode }: ScannedCode): void {
    const code = normalizeCode(rawCode, serverUrl);
    if (code && !hasScanned.current) {
      hasScanned.current = true;
      services.vibration.playPattern('success');
      sheetProps.onClose();
      onScan(code);
    }
  }

  return (
    <ScannerSheet {...sheetProps} onCode={handleCode}>
      <Text color="textMuted" align="center">
        {t('hint')}
      </Text>
    </ScannerSheet>
  );
}
