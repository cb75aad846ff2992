import type { NewProduct, Product, ProductChanges } from '@brickbid/domain/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from './api';
import { keys } from './keys';
import { usePagedQuery } from './paging';
import { readProduct } from './products';
import { reread } from './query-client';

const PATH = '/operator/products';

export const useOperatorProducts = (search: string) =>
  usePagedQuery<Product>(
    keys.operatorProducts({ search }),
    PATH,
    { q: search || undefined },
    { persist: !search, keepPrevious: true },
  );

/** Never cached, so that a form starts from the product as it is now. */
export const useProductToEdit = (id: string) =>
  useQuery({
    queryKey: keys.productToEdit(id),
    queryFn: () => readProduct(id),
    gcTime: 0,
    meta: { persist: false },
  });

function useProductWrite<Input>(write: (input: Input) => Promise<Product>) {
  const client = useQueryClient();
  return useMutation({
    mutationFn: write,
    onSuccess: (product) => client.setQueryData(keys.productToEdit(product.id), product),
    // The first product also fixes the market's currency.
    onSettled: () => void reread(client, keys.products, keys.market),
  });
}

export const useCreateProduct = () => useProductWrite((product: NewProduct) => api.post(PATH, product));

export const useChangeProduct = (id: string) =>
  useProductWrite((changes: ProductChanges) => api.patch(`${PATH}/${id}`, changes));

export const useChangeStock = (id: string) =>
  useProductWrite((delta: number) => api.post(`${PATH}/${id}/stock`, { delta }));
