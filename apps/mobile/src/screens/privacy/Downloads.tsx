import type { ExportFormat } from '@brickbid/domain/contract';
import { Section } from '@/components/card/Section';
import { Notice } from '@/components/feedback/Notice';
import { DocumentRow } from '@/components/list/DocumentRow';
import { Muted } from '@/components/text/Text';
import { useDownloadData } from '@/services/privacy';

function Download({ format, ...row }: { format: ExportFormat; title: string; subtitle: string }) {
  const download = useDownloadData(format);
  return (
    <>
      <DocumentRow {...row} loading={download.isPending} onPress={() => download.mutate()} />
      {download.error && <Notice tone="danger">{download.error.message}</Notice>}
    </>
  );
}

export function Downloads() {
  return (
    <Section title="Download my data">
      <Muted>Everything that is held about you, with your photos.</Muted>
      <Download format="html" title="Readable page" subtitle="Opens in any browser" />
      <Download format="json" title="JSON file" subtitle="For other programs" />
    </Section>
  );
}
