import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/**
 * Lies over a screen whose fingers all go through the tracker. Android drops every finger that
 * follows one whose view is gone, and this view outlasts any change underneath.
 */
export function ThumbRest(): ReactNode {
  return Platform.OS === 'android' && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
