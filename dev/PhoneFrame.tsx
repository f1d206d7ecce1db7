import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps the app at a phone's width in a wide window. */
export function PhoneFrame({ children }: { children: ReactNode }) {
  return (
    <View style={styles.desk}>
      <View style={styles.phone}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', backgroundColor: '#5F6870' },
  phone: { flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' },
});
