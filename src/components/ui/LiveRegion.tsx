import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

interface LiveRegionProps extends ViewProps {
  /** What VoiceOver says, because iOS has no live regions. TalkBack reads the content itself. */
  announcement: string | undefined;
}

/** A view whose appearance and changes a screen reader reports without moving its focus. */
export function LiveRegion({ announcement, ...viewProps }: LiveRegionProps): ReactElement {
  useEffect(() => {
    if (announcement && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(announcement, { queue: true });
    }
  }, [announcement]);

  return <View role="status" aria-live="polite" collapsable={false} {...viewProps} />;
}
