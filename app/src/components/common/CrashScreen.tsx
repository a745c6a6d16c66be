import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { queryClient } from '@/services/api/queryClient';
import EmptyState from './EmptyState';

/** The queue lives in storage and outside React, so it keeps sending while this shows. */
export default function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  // A stored reply may be the cause, and would repeat the crash at every start, so all are fetched again.
  useEffect(() => void queryClient.invalidateQueries({ refetchType: 'all' }), []);
  return (
    <ScrollView role="alert" contentContainerStyle={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your scores are safe. Any that have not been sent are kept on this phone, and go when there is signal."
        action={{ label: 'Back to Home', onPress: () => resetErrorBoundary() }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, justifyContent: 'center' } });
