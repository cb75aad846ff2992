import {
  IdParams,
  NewProduct,
  OperatorProductQuery,
  pageOf,
  Product,
  ProductChanges,
  ProductQuery,
  StockChange,
} from '@brickbid/domain/contract';
import { ROLES } from '@brickbid/domain/vocabulary';
import { z } from 'zod';
import { pageById, wholeList } from '../platform/database/paging';
import { containing } from '../platform/database/queries';
import { forRoles, type Routes } from '../platform/http/api';
import { cachedReply } from '../platform/http/cached-reply';
import { digest } from '../platform/ids';
import { changeProduct, createProduct, listProducts, readProduct, selectOnSale } from './products';
import { changeStock } from './stock';

export const catalogueRoutes: Routes = (api, platform) => {
  const { db } = platform;
  const forEveryRole = forRoles(...ROLES);
  const forOperators = forRoles('operator');
  const products = { 200: pageOf(Product) };

  api.get(
    '/products',
    {
      config: forEveryRole,
      schema: { summary: 'Active products, cheapest first', querystring: ProductQuery, response: products },
    },
    ({ query }, reply) => cachedReply(platform, reply, 'catalogue', () => listProducts(db, query)),
  );

  api.get(
    '/catalogue',
    {
      config: forEveryRole,
      schema: {
        summary: 'Every active product, for searching offline',
        description:
          'The ETag is `W/"<version>"`. Sent as If-None-Match, it gets 304 while nothing has changed.',
        response: { 200: pageOf(Product).extend({ version: z.string() }), 304: z.null() },
      },
    },
    (_, reply) =>
      cachedReply(platform, reply, 'catalogue', async () => {
        const onSale = await selectOnSale(db).execute();
        return { ...wholeList(onSale), version: digest(JSON.stringify(onSale)) };
      }),
  );

  api.get(
    '/products/:id',
    {
      config: forEveryRole,
      schema: { summary: 'A product, active or not', params: IdParams, response: { 200: Product } },
    },
    ({ params }, reply) => cachedReply(platform, reply, 'catalogue', () => readProduct(db, params.id)),
  );

  api.get(
    '/operator/products',
    {
      config: forOperators,
      schema: {
        summary: 'All products, newest first',
        querystring: OperatorProductQuery,
        response: products,
      },
    },
    ({ query }) => {
      const all = db.selectFrom('products').selectAll();
      const { q } = query;
      return pageById(q ? all.where((eb) => containing(eb.ref('name'), q)) : all, 'id', query);
    },
  );

  api.post(
    '/operator/products',
    {
      config: forOperators,
      schema: { summary: 'Create a product', body: NewProduct, response: { 201: Product } },
    },
    async ({ caller, body }, reply) =>
      reply.code(201).send(await platform.transact((tx) => createProduct(tx, caller.id, body))),
  );

  api.patch(
    '/operator/products/:id',
    {
      config: forOperators,
      schema: {
        summary: 'Edit or deactivate a product',
        params: IdParams,
        body: ProductChanges,
        response: { 200: Product },
      },
    },
    ({ caller, params, body }) => platform.transact((tx) => changeProduct(tx, caller.id, params.id, body)),
  );

  api.post(
    '/operator/products/:id/stock',
    {
      config: forOperators,
      schema: {
        summary: 'Change stock by a difference',
        params: IdParams,
        body: StockChange,
        response: { 200: Product },
      },
    },
    ({ params, body }) =>
      platform.transact(async (tx) => {
        await changeStock(tx, params.id, body.delta);
        return readProduct(tx.db, params.id);
      }),
  );
};
