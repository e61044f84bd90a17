import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AimingFrame } from '../../components/scan/AimingFrame';
import { useScanner } from '../../components/scan/useScanner';
import {
  Button,
  RoundButton,
  ScrollContent,
  TabHeader,
  Text,
  useDisclosure,
} from '../../components/ui';
import { createThemedStyles, radii, spacing } from '../../theme';
import { BatchTransferButton } from './BatchTransferButton';
import { CodeEntrySheet } from './CodeEntrySheet';
import { LookupPanel } from './LookupPanel';
import { useCodeLookup } from './useCodeLookup';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const entrySheet = useDisclosure();
  const { lookup, hasActiveLookup, startLookup, resetLookup } = useCodeLookup();
  const { camera, torchButton, fallback } = useScanner({
    onCode: code => void startLookup(code),
    canAcceptCode: () => !entrySheet.isOpen && !hasActiveLookup(),
  });
  const isOnCamera = !fallback;

  function submitTypedCode(rawCode: string): void {
    entrySheet.close();
    resetLookup();
    void startLookup({ rawCode });
  }

  return (
    <View style={[styles.screen, isOnCamera && styles.onCamera, { paddingTop: insets.top }]}>
      {isOnCamera && (
        <View style={styles.viewport}>
          {camera}
          <View style={styles.margin} />
          <AimingFrame />
          <View style={styles.margin}>
            {!lookup && (
              <Text variant="note" color="onCamera" align="center" style={styles.hint}>
                {t('hint')}
              </Text>
            )}
          </View>
        </View>
      )}
      <TabHeader
        title={t('common:tabs.scan')}
        isOnCamera={isOnCamera}
        right={
          isOnCamera && (
            <>
              <RoundButton
                icon="keypad-outline"
                label={t('entry.title')}
                onPress={entrySheet.open}
              />
              {torchButton}
            </>
          )
        }
      />
      {!isOnCamera && (
        <ScrollContent>
          {fallback}
          <Button
            variant="secondary"
            icon="keypad-outline"
            label={t('entry.title')}
            onPress={entrySheet.open}
          />
          <BatchTransferButton />
        </ScrollContent>
      )}
      {lookup ? (
        <LookupPanel lookup={lookup} onRescan={resetLookup} />
      ) : (
        isOnCamera && <BatchTransferButton isOnCamera />
      )}
      <CodeEntrySheet
        isOpen={entrySheet.isOpen}
        onSubmit={submitTypedCode}
        onClose={entrySheet.close}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.background },
  onCamera: { backgroundColor: colors.cameraBackground },
  viewport: { position: 'absolute', inset: 0, alignItems: 'center', overflow: 'hidden' },
  // Equal margins keep the frame at the camera's centre, whatever the height of the hint.
  margin: { flex: 1, padding: spacing.xl, pointerEvents: 'none' },
  hint: {
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
}));
