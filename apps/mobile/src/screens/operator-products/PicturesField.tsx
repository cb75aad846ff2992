import { MAX_PRODUCT_PICTURES } from '@brickbid/domain/fields';
import { XStack } from '@tamagui/stacks';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { Button } from '@/components/button/Button';
import { IconButton } from '@/components/button/IconButton';
import { useFormField } from '@/components/form/useFormField';
import { Field } from '@/components/input/Field';
import { Picture } from '@/components/media/Picture';
import { ProductPicture } from '@/components/product/ProductPicture';
import { Small } from '@/components/text/Text';
import { size } from '@/styles/tokens';
import { isOnServer } from './usePictureUploads';

const LIMIT = `A product can have up to ${MAX_PRODUCT_PICTURES} pictures.`;

export function PicturesField() {
  const { value: pictures, error, onChange } = useFormField<string[]>('image_urls');
  const [problem, setProblem] = useState<string>();
  const room = MAX_PRODUCT_PICTURES - pictures.length;

  function change(next: string[], trouble?: string) {
    onChange(next);
    setProblem(trouble);
  }

  async function add() {
    try {
      // A quality under 1 has iOS hand over a JPEG rather than its own format.
      const { assets } = await launchImageLibraryAsync({
        allowsMultipleSelection: true,
        selectionLimit: room,
        orderedSelection: true,
        quality: 0.9,
      });
      const all = [...new Set([...pictures, ...(assets ?? []).map(({ uri }) => uri)])];
      change(
        all.slice(0, MAX_PRODUCT_PICTURES),
        all.length > MAX_PRODUCT_PICTURES ? `${LIMIT} The rest were left out.` : undefined,
      );
    } catch {
      setProblem("That file can't be opened. Use a JPEG, PNG or WebP photo.");
    }
  }

  function move(picture: string, to: number) {
    const others = pictures.filter((each) => each !== picture);
    change([...others.slice(0, to), picture, ...others.slice(to)]);
  }

  return (
    <Field
      hideLabel
      label="Pictures"
      error={problem ?? error}
      hint={`${LIMIT} The first is shown in the catalogue.`}
    >
      {pictures.map((picture, at) => (
        <XStack key={picture} alignItems="center" marginRight={-10} marginBottom="$xs">
          {isOnServer(picture) ? (
            <ProductPicture url={picture} size={size.thumbnail} alt={`Picture ${at + 1}`} />
          ) : (
            <Picture
              source={picture}
              width={size.thumbnail}
              height={size.thumbnail}
              alt={`Picture ${at + 1}`}
            />
          )}
          <Small flex={1} paddingLeft="$md">
            {at === 0 ? 'Main' : at + 1}
          </Small>
          <IconButton
            icon="arrow-up"
            label={`Move picture ${at + 1} up`}
            disabled={at === 0}
            onPress={() => move(picture, at - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move picture ${at + 1} down`}
            disabled={at === pictures.length - 1}
            onPress={() => move(picture, at + 1)}
          />
          <IconButton
            icon="trash-outline"
            color="danger"
            label={`Remove picture ${at + 1}`}
            onPress={() => change(pictures.filter((each) => each !== picture))}
          />
        </XStack>
      ))}
      <Button variant="outline" icon="images-outline" disabled={room === 0} onPress={() => void add()}>
        Add pictures
      </Button>
    </Field>
  );
}
