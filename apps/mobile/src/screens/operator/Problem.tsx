import type { Dispute } from '@brickbid/domain/contract';
import { FIELDS } from '@brickbid/domain/fields';
import { XStack } from '@tamagui/stacks';
import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { FormDialog } from '@/components/form/FormDialog';
import { FormMoneyField } from '@/components/form/FormMoneyField';
import { FormTextField } from '@/components/form/FormTextField';
import { TextLink } from '@/components/text/TextLink';
import { useCloseDispute } from '@/services/disputes';
import { useMarket } from '@/services/market';
import { closingSchema } from '@/validators/operator';
import { Report } from '../disputes/Report';

export function Problem({ dispute, linksOrder }: { dispute: Dispute; linksOrder?: boolean }) {
  const market = useMarket();
  const [closing, setClosing] = useState(false);
  const { mutateAsync: close } = useCloseDispute(dispute);
  const isOpen = dispute.status === 'open';

  return (
    <Report dispute={dispute} title={`Reported by the ${dispute.reported_by}`}>
      {(linksOrder || isOpen) && (
        <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$sm">
          {linksOrder && (
            <TextLink href={`/operator/orders/${dispute.order_id}`}>Order {dispute.order_reference}</TextLink>
          )}
          {isOpen && (
            <Button small variant="secondary" onPress={() => setClosing(true)}>
              Answer and close
            </Button>
          )}
        </XStack>
      )}
      <FormDialog
        open={closing}
        title="Close this report"
        message={`The ${dispute.reported_by} sees your note. The order's status stays as it is.`}
        confirmLabel="Close report"
        schema={closingSchema(market)}
        initialValues={{ note: '', refund_minor: '' }}
        onSubmit={close}
        onClose={() => setClosing(false)}
      >
        <FormTextField multiline name="note" label="Note" limit={FIELDS.dispute_note.max} />
        <FormMoneyField name="refund_minor" label="Refund to the client (optional)" />
      </FormDialog>
    </Report>
  );
}
