import { IdParams, Photo } from '@brickbid/domain/contract';
import { MAX_PHOTO_BYTES } from '@brickbid/domain/fields';
import { PICTURE_WIDTHS, ROLES } from '@brickbid/domain/vocabulary';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { forAnyone, forRoles, type Routes } from '../platform/http/api';
import { authenticate } from '../platform/http/access';
import { badField, found, notFound, Refusal } from '../platform/refusal';
import { pictureAtWidth, storePhoto } from './photos';

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const limits = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10 };
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(() => undefined);
  const bytes = part?.fieldname === 'file' ? await part.toBuffer().catch(() => undefined) : undefined;
  if (part?.file.truncated) {
    throw new Refusal(413, {
      reason: 'too_large',
      message: `A photo can be up to ${MAX_PHOTO_BYTES / 2 ** 20} MB.`,
    });
  }
  if (!bytes)
    throw badField('file', { reason: 'no_file', message: 'Send the photo as the multipart field "file".' });
  return bytes;
}

export const photoRoutes: Routes = (api, platform) => {
  api.post(
    '/photos',
    {
      config: forRoles(...ROLES),
      schema: { summary: 'Upload a photo as the multipart field "file"', response: { 201: Photo } },
    },
    async (request, reply) =>
      reply.code(201).send(await storePhoto(platform, request.caller.id, await readUpload(request))),
  );

  api.get(
    '/photos/:id',
    {
      // Scrolling a catalogue asks for many pictures, and a whole crew may share one address.
      config: { ...forAnyone, rateLimit: false },
      schema: {
        summary: "A product picture, at least `w` pixels wide; or, with a party's token, a proof",
        params: IdParams,
        querystring: z.object({ w: z.coerce.number().positive().optional() }),
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      const photo = found(
        await platform.db
          .selectFrom('photos')
          .leftJoin('orders', 'orders.id', 'photos.order_id')
          .select(['purpose', 'uploader_id', 'client_id', 'trucker_id'])
          .where('photos.id', '=', id)
          .where('purpose', '!=', 'discarded')
          .executeTakeFirst(),
        'photo',
      );

      if (photo.purpose !== 'product') {
        const caller = await authenticate(platform, request);
        const isParty = [photo.uploader_id, photo.client_id, photo.trucker_id].includes(caller.id);
        if (!isParty && !(photo.purpose === 'proof' && caller.role === 'operator')) throw notFound('photo');
        const jpeg = await platform.photoFiles.read(id);
        return reply.type('image/jpeg').send(jpeg);
      }

      const width = PICTURE_WIDTHS.find((each) => each >= (request.query.w ?? Infinity));
      const bytes = await (width ? pictureAtWidth(platform, id, width) : platform.photoFiles.read(id));
      return reply
        .type(width ? 'image/webp' : 'image/jpeg')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(bytes);
    },
  );
};
