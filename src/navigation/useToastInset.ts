import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { AddToastInsetContext } from '../components/common/ToastInsetProvider';

/** Keeps toasts above a bottom bar while its screen is focused. Returns the bar's `onLayout`. */
export function useToastInset(): (event: LayoutChangeEvent) => void {
  const addInset = useContext(AddToastInsetContext);
  const [height, setHeight] = useState(0);
  useFocusEffect(useCallback(() => addInset?.(height), [addInset, height]));
  return event => setHeight(Math.round(event.nativeEvent.layout.height));
}
