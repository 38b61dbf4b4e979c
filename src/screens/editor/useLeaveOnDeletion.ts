import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAppNavigation } from '../routes';

/** Leaves the editor when its saved combo is deleted, there or from any other screen. */
export function useLeaveOnDeletion(isSaved: boolean): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const wasSavedRef = useRef(isSaved);

  useEffect(() => {
    if (isSaved) wasSavedRef.current = true;
    else if (wasSavedRef.current && isFocused) navigation.goBack();
  }, [isFocused, isSaved, navigation]);
}
