import { Button, EmptyState } from '@/components/common';
import { ScrollScreen } from '@/components/layout';

export function StartupFailure({ onRetry }: { onRetry: () => void }) {
  return (
    <ScrollScreen>
      <EmptyState
        motif="bobbin"
        title="Your projects could not be opened"
        message="Nothing has been changed or deleted. Free up some space on this device, then try again."
      >
        <Button label="Try again" icon="refresh" onPress={onRetry} />
      </EmptyState>
    </ScrollScreen>
  );
}
