import isEqual from 'fast-deep-equal';
import type { Pin } from '../../utils/pinClusters';

export interface PinSelection {
  /** More than one when records share a position. */
  pins: Pin[];
  index: number;
}

/** Applies the changes since `selection` was made. Returns null when its pin no longer exists. */
export function refreshSelection(selection: PinSelection, currentPins: Pin[]): PinSelection | null {
  const pinsByRecordId = new Map(currentPins.map(pin => [pin.recordId, pin]));
  const selectedPin = selection.pins[selection.index];
  const unmovedPins = selection.pins.filter(pin => isEqual(pin, pinsByRecordId.get(pin.recordId)));
  if (unmovedPins.includes(selectedPin)) {
    return { pins: unmovedPins, index: unmovedPins.indexOf(selectedPin) };
  }
  const movedPin = pinsByRecordId.get(selectedPin.recordId);
  return movedPin ? { pins: [movedPin], index: 0 } : null;
}
