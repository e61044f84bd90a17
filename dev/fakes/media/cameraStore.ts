import { createStore } from 'zustand/vanilla';
import type { PhotoSubject } from '../../demo/files/photos';

/** `broken`: the camera reports an error instead of starting. */
export type CameraSubject = PhotoSubject | 'broken';

export const cameraStore = createStore<{ subject: CameraSubject }>(() => ({ subject: 'heatPump' }));
