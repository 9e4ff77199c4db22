import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Goes back once what the screen showed no longer exists, and tells when that is so. A screen that
 * is covered waits its turn, or it would close the one above.
 */
export function useLeaveWhenGone(exists: boolean): boolean {
  const navigation = useNavigation();
  const inView = useIsFocused();
  const [existed] = useState(exists);
  const gone = existed && !exists;

  useEffect(() => {
    if (gone && inView) navigation.goBack();
  }, [gone, inView, navigation]);

  return gone;
}
