import { z } from 'zod';
import { knownPassword } from './accounts';

export const DeletionRequest = z.object({ password: knownPassword });
