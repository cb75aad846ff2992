import { Formik } from 'formik';
import { FormNumberField } from '@/components/form/FormNumberField';
import { useMarket } from '@/services/market';
import { useCreateProduct } from '@/services/operator-products';
import { newProductSchema, productValues } from '@/validators/product';
import { submitWith } from '@/validators/submit';
import { ProductForm } from './ProductForm';
import { usePictureUploads } from './usePictureUploads';

export function NewProductScreen() {
  const market = useMarket();
  const schema = newProductSchema(market);
  const upload = usePictureUploads();
  const { mutateAsync: create, isSuccess } = useCreateProduct();

  return (
    <Formik
      initialValues={{ ...productValues(undefined, market), stock: '' }}
      validationSchema={schema}
      onSubmit={submitWith(schema, async (values) =>
        create({ ...values, currency: market.currency, image_urls: await upload(values.image_urls) }),
      )}
    >
      <ProductForm title="New product" saved={isSuccess}>
        <FormNumberField name="stock" label="Stock" suffix="bricks" />
      </ProductForm>
    </Formik>
  );
}
