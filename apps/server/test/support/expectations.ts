import type { Reply } from './api';

/** A refusal's status and reason, as "409 bid_changed". */
export async function refusal(reply: Promise<Reply> | Reply): Promise<string> {
  const { status, body } = await reply;
  return `${status} ${body.reason}`;
}

export const statusesOf = (replies: Reply[]) => replies.map((reply) => reply.status).sort();
