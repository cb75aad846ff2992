import { Button } from '@/components/button/Button';
import { ButtonRow } from '@/components/button/ButtonRow';
import { Section } from '@/components/card/Section';
import { Notice } from '@/components/feedback/Notice';
import { Spinner } from '@/components/feedback/Spinner';
import { Picture } from '@/components/media/Picture';
import { Muted } from '@/components/text/Text';
import { useUnsentProof } from '@/stores/proofs';
import { useIsTakingProof, useProofCamera } from './useProofCamera';

export function ProofCard({ orderId }: { orderId: string }) {
  const photo = useUnsentProof(orderId);
  const { mutate: attach, error } = useProofCamera(orderId);
  const isTaking = useIsTakingProof();

  return (
    <Section title="Proof photo">
      {photo && <Picture source={photo} alt="Your proof photo" fit="contain" height={200} />}
      {isTaking && <Spinner label="Waiting for the photo" />}
      <Muted>
        {photo
          ? 'It stays on this device until Delivered has gone through.'
          : 'Delivered needs a photo of the bricks on site.'}
      </Muted>
      {error && <Notice tone="danger">{error.message}</Notice>}
      <ButtonRow>
        <Button small variant="outline" icon="camera-outline" onPress={() => attach('camera')}>
          {photo ? 'Retake photo' : 'Take photo'}
        </Button>
        <Button small variant="outline" icon="images-outline" onPress={() => attach('library')}>
          Choose photo
        </Button>
      </ButtonRow>
    </Section>
  );
}
