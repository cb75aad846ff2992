import type { Product } from '@brickbid/domain/contract';
import { useLocalSearchParams } from 'expo-router';
import { Formik } from 'formik';
import { useState } from 'react';
import { LoadedScreen } from '@/components/layout/LoadedScreen';
import { useMarket } from '@/services/market';
import { useChangeProduct, useProductToEdit } from '@/services/operator-products';
import { changedFields, productSchema, productValues } from '@/validators/product';
import { submitWith } from '@/validators/submit';
import { Availability } from './Availability';
import { ProductForm } from './ProductForm';
import { usePictureUploads } from './usePictureUploads';

const TITLE = 'Edit product';

export function EditProductScreen() {
  const query = useProductToEdit(useLocalSearchParams<{ id: string }>().id);
  return (
    <LoadedScreen title={TITLE} back="/operator/products" query={query}>
      {(product) => <EditForm key={product.id} product={product} />}
    </LoadedScreen>
  );
}

function EditForm({ product }: { product: Product }) {
  const market = useMarket();
  const schema = productSchema(market);
  const upload = usePictureUploads();
  const [asOpened] = useState(product);
  const { mutateAsync: change, isSuccess } = useChangeProduct(product.id);

  return (
    <Formik
      initialValues={productValues(asOpened, market)}
      validationSchema={schema}
      onSubmit={submitWith(schema, async (values) =>
        change(changedFields({ ...values, image_urls: await upload(values.image_urls) }, asOpened)),
      )}
    >
      <ProductForm title={TITLE} saved={isSuccess} status={<Availability product={product} />} />
    </Formik>
  );
}
