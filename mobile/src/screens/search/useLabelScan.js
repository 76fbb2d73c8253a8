import * as ImagePicker from 'expo-image-picker';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { MAX_LABEL } from '#core/schemas/search.js';
import { recognizeText } from '../../lib/labelReader';

const PHOTO = { mediaTypes: ['images'] };

/**
 * `scan` is null or { stage, uri, progress, text }, where the stage runs from 'preparing' through 'reading'
 * to 'read' or 'failed'. `onRead` hears the text of a scan that was not dismissed or replaced meanwhile.
 */
export function useLabelScan(onRead) {
  const [scan, setScan] = useState(null);
  const [cameraDenied, setCameraDenied] = useState(false);
  const latest = useRef(0);

  // Someone who allows the camera in Settings comes back to find it offered again.
  useEffect(() => {
    if (!cameraDenied) return undefined;
    const recheck = async () => setCameraDenied(!(await ImagePicker.getCameraPermissionsAsync()).granted);
    const listener = AppState.addEventListener('change', (state) => state === 'active' && recheck());
    return () => listener.remove();
  }, [cameraDenied]);

  async function read(launch) {
    const picked = await launch(PHOTO).catch(() => setScan({ stage: 'failed' }));
    const uri = picked?.assets?.[0].uri;
    if (!uri) return;
    const turn = (latest.current += 1);
    const show = (state) => turn === latest.current && setScan({ uri, ...state });
    show({ stage: 'reading', progress: 0 });
    try {
      const text = (await recognizeText(uri, show)).slice(0, MAX_LABEL);
      show({ stage: 'read', text });
      if (turn === latest.current) onRead(text);
    } catch {
      show({ stage: 'failed' });
    }
  }

  return {
    scan,
    cameraDenied,
    choosePhoto: () => read(ImagePicker.launchImageLibraryAsync),
    async takePhoto() {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      setCameraDenied(!granted);
      if (granted) await read(ImagePicker.launchCameraAsync);
    },
    correct: (text) => setScan((current) => ({ ...current, text })),
    dismiss() {
      latest.current += 1;
      setScan(null);
    },
  };
}
