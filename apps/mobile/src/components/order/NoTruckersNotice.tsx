import { Notice } from '../feedback/Notice';

export function NoTruckersNotice() {
  return (
    <Notice tone="warning" title="No truckers nearby yet.">
      The order can still be posted, and any trucker who comes into range can bid until bidding closes.
    </Notice>
  );
}
