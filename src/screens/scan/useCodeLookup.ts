import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenRecord } from '../../components/records/useOpenRecord';
import { useToast } from '../../components/ui';
import { useAccount } from '../../context/AccountContext';
import type { ScannedCode } from '../../services/fieldServices';
import { type CodeMatches, findRecordsByCode } from '../../usecases/findRecordsByCode';
import { normalizeCode } from '../../utils/barcodes';

/** A match in the cache opens sooner than this, so no progress panel flashes before it. */
const PROGRESS_DELAY_MS = 200;

export interface CodeLookup extends Pick<ScannedCode, 'format'> {
  /** Normalised. */
  code: string;
  /** Absent while the lookup runs. */
  matches?: CodeMatches;
}

interface CodeLookupControls {
  lookup: CodeLookup | null;
  /** True from the start of a lookup until its reset, also before `lookup` is set. */
  hasActiveLookup: () => boolean;
  /** Opens a single match. */
  startLookup: (scannedCode: ScannedCode) => Promise<void>;
  resetLookup: () => void;
}

export function useCodeLookup(): CodeLookupControls {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const showToast = useToast();
  const [lookup, setLookup] = useState<CodeLookup | null>(null);
  // Unlike the state, this is current for the next code of the same frame and after an await.
  const activeLookup = useRef<CodeLookup | null>(null);

  const resetLookup = useCallback(() => {
    activeLookup.current = null;
    setLookup(null);
  }, []);

  useEffect(() => navigation.addListener('blur', resetLookup), [navigation, resetLookup]);

  function showMatches(pendingLookup: CodeLookup, matches: CodeMatches): void {
    account.services.vibration.playPattern(matches.records.length > 0 ? 'success' : 'warning');
    if (matches.records.length === 1) {
      openRecord(matches.records[0].id);
    } else {
      setLookup({ ...pendingLookup, matches });
    }
  }

  async function startLookup({ rawCode, format }: ScannedCode): Promise<void> {
    const pendingLookup = { code: normalizeCode(rawCode, account.serverUrl), format };
    if (pendingLookup.code === '') {
      return;
    }
    activeLookup.current = pendingLookup;
    const progressTimer = setTimeout(
      () => setLookup(current => current ?? activeLookup.current),
      PROGRESS_DELAY_MS,
    );
    try {
      const matches = await findRecordsByCode(account, rawCode);
      if (activeLookup.current === pendingLookup) {
        showMatches(pendingLookup, matches);
      }
    } catch (error) {
      account.logger.error('scanner', 'Looking up a code failed', error);
      showToast(t('errors.unexpected'), 'error');
      resetLookup();
    } finally {
      clearTimeout(progressTimer);
    }
  }

  return { lookup, hasActiveLookup: () => activeLookup.current !== null, startLookup, resetLookup };
}
