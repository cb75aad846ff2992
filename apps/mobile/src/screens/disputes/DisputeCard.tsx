import type { OrderDetail } from '@brickbid/domain/contract';
import { FIELDS } from '@brickbid/domain/fields';
import { useState } from 'react';
import { Section } from '@/components/card/Section';
import { FormDialog } from '@/components/form/FormDialog';
import { FormTextField } from '@/components/form/FormTextField';
import { ListRow } from '@/components/list/ListRow';
import { Muted } from '@/components/text/Text';
import { useReportProblem } from '@/services/disputes';
import { reportSchema } from '@/validators/feedback';
import { Report } from './Report';

/** A party's own reports on an order, and the way to make one. */
export function DisputeCard({ order }: { order: OrderDetail }) {
  const [reporting, setReporting] = useState(false);
  const { mutateAsync: report } = useReportProblem(order.id);
  const mayReport = order.actions.includes('report');
  if (!mayReport && order.disputes.length === 0) return null;

  return (
    <Section plain title="Problems">
      {order.disputes.map((dispute) => (
        <Report key={dispute.id} dispute={dispute} title="Your report">
          {dispute.status === 'open' && <Muted>You will be notified when the operator answers.</Muted>}
        </Report>
      ))}
      {mayReport && (
        <ListRow icon="flag-outline" title="Report a problem" onPress={() => setReporting(true)} />
      )}
      <FormDialog
        open={reporting}
        title="Report a problem"
        message="The market's operator reads it and answers here. The order carries on meanwhile."
        confirmLabel="Send report"
        schema={reportSchema}
        initialValues={{ text: '' }}
        onSubmit={report}
        onClose={() => setReporting(false)}
      >
        <FormTextField multiline name="text" label="Description" limit={FIELDS.dispute_text.max} />
      </FormDialog>
    </Section>
  );
}
